import { createContext } from 'react';

import type { Runtime } from '@/sync/types';

export const RuntimeContext = createContext<Runtime | null>(null);
