import { useSelector } from 'react-redux';

import type { AppState } from '@/store';

export const useStoreSelector = useSelector.withTypes<AppState>();
