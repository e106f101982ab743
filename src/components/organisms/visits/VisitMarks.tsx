import type { ReactElement } from 'react';

import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../atoms';

export interface VisitMarksProps {
  isOverstay: boolean;
  /** True while the entry is in the outbox. */
  isPending: boolean;
}

export function VisitMarks({ isOverstay, isPending }: VisitMarksProps): ReactElement {
  const { t } = useTranslation(['visits', 'common']);
  return (
    <>
      {isOverstay && <Pill icon={ClockAlert} label={t('overstay')} tone="danger" />}
      {isPending && <Pill icon={CloudUpload} label={t('common:states.pending')} tone="warning" />}
    </>
  );
}
