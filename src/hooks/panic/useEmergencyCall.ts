import { useCallPhone, useStoreSelector } from '@/hooks/app';
import { selectSite } from '@/store';

/** Returns the function that calls the site's emergency number, or undefined without a number. */
export function useEmergencyCall(): (() => Promise<void>) | undefined {
  const callPhone = useCallPhone();
  const phoneNumber = useStoreSelector((state) => selectSite(state)?.emergencyPhone);
  return phoneNumber ? () => callPhone(phoneNumber) : undefined;
}
