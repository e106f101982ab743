import type { ReactNode } from 'react';

import { createContext } from 'react';

export interface PanicSlots {
  /** Hides open sheets, which would otherwise cover the panic countdown or the lock screen. */
  areSheetsHidden?: boolean;
  /** Shown over the bottom corner of tab screens. */
  floating: ReactNode;
  /** Shown in the header of stack screens and sheets. */
  header: ReactNode;
}

/** Lets the templates show the panic control without depending on the store. */
export const PanicSlotContext = createContext<PanicSlots>({ floating: null, header: null });
