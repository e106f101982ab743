import type { VehicleValues } from '@/components/organisms/gate';
import type { AppState } from '@/store';
import type { WalkInVisitor } from '@/store/selectors/walkIns';

import { DEFAULT_VEHICLE_VALUES, parseVehicleValues } from '@/components/organisms/gate';
import { selectPass } from '@/store';
import { normalizeLine } from '@/utils';
import { foldText } from '@domain';

/** The fields as typed; an empty string means absent. Part of the stored format. */
export interface ManualEntryValues extends VehicleValues {
  passId: string;
  photoKey: string;
  unitId: string;
  visitorName: string;
  watchlistNote: string;
}

export const BLANK_VALUES: ManualEntryValues = {
  ...DEFAULT_VEHICLE_VALUES,
  passId: '',
  photoKey: '',
  unitId: '',
  visitorName: '',
  watchlistNote: '',
};

/** The pass applies only while the name and unit are those of its holder. */
export function selectEnteredVisitor(state: AppState, values: ManualEntryValues): WalkInVisitor {
  const { passId, photoKey, unitId, visitorName, watchlistNote } = values;
  const pass = selectPass(state, passId);
  const isPassHolder =
    pass?.unitId === unitId && foldText(pass.visitorName) === foldText(visitorName);
  return {
    ...parseVehicleValues(values),
    passId: isPassHolder ? passId : undefined,
    photoKey: photoKey || undefined,
    unitId,
    unitLabel: state.cache.units[unitId]?.label ?? (isPassHolder ? pass.unitLabel : ''),
    visitorName: normalizeLine(visitorName),
    watchlistNote,
  };
}
