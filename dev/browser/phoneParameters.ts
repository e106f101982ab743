import type { ServicePorts } from '../emulators/config';

export interface PhoneParameters {
  /** `light` is saved as the app's preference before it starts. */
  appearance?: 'dark' | 'light';
  /** The phone's text size setting. */
  fontScale?: number;
  /** Selects the browser storage, so that a phone never opens the data of an earlier seed. */
  installationId: string;
  ports: ServicePorts;
}

export function formatPhonePath(parameters: PhoneParameters): string {
  return `/phone.html?${encodeURIComponent(JSON.stringify(parameters))}`;
}

export function parsePhoneParameters(search: string): PhoneParameters {
  return JSON.parse(decodeURIComponent(search.slice(1))) as PhoneParameters;
}
