import type { PhoneControls } from '../browser/types';

declare global {
  interface Window {
    /** Defined on the phone page once its script has run. */
    phone?: PhoneControls;
  }
}
