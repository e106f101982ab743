import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeFormatter } from '@/utils';

import { selectTimezone } from '@/store';
import { createTimeFormatter } from '@/utils';

import { useStoreSelector } from './useStoreSelector';

/** Formats in the site's timezone and the app's language. */
export function useTimeFormatter(): TimeFormatter {
  const { t } = useTranslation('common');
  const timezone = useStoreSelector(selectTimezone);
  return useMemo(() => createTimeFormatter(t, timezone), [t, timezone]);
}
