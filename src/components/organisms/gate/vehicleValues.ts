import { isValidPlate, MAX_COMPANIONS, normalizePlate } from '@domain';

/** The text of the fields, as typed. */
export interface VehicleValues {
  companions: string;
  plate: string;
}

export interface Vehicle {
  companions: number;
  plate?: string;
}

export const DEFAULT_VEHICLE_VALUES: VehicleValues = { companions: '0', plate: '' };

/** An empty field counts as 0. Returns null for anything but an integer in the allowed range. */
export function parseCompanions(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  return /^\d*$/.test(digits) && Number(digits) <= MAX_COMPANIONS ? Number(digits) : null;
}

export function isPlateTextValid(text: string): boolean {
  const plate = normalizePlate(text);
  return plate === '' || isValidPlate(plate);
}

/** Omits an invalid plate and reads an invalid count as 0, so that Deny needs no valid form. */
export function parseVehicleValues(values: VehicleValues): Vehicle {
  const plate = normalizePlate(values.plate);
  return {
    companions: parseCompanions(values.companions) ?? 0,
    plate: isValidPlate(plate) ? plate : undefined,
  };
}
