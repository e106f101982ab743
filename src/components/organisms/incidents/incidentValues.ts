import type { Coordinates, IncidentCategory, IncidentSeverity } from '@domain';

export interface IncidentValues {
  category: IncidentCategory | null;
  coordinates: Coordinates | null;
  description: string;
  locationText: string;
  photoKeys: string[];
  severity: IncidentSeverity | null;
  title: string;
}

// Severity has no default, because it decides whether the supervisors are alerted.
export const EMPTY_INCIDENT_VALUES: IncidentValues = {
  category: null,
  coordinates: null,
  description: '',
  locationText: '',
  photoKeys: [],
  severity: null,
  title: '',
};

/** `coordinates` does not count: the phone fills it in. */
export function hasIncidentInput(values: IncidentValues): boolean {
  const { category, description, locationText, photoKeys, severity, title } = values;
  const hasText = [title, description, locationText].some((text) => text.trim() !== '');
  return hasText || category !== null || severity !== null || photoKeys.length > 0;
}
