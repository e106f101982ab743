import type { ReactElement } from 'react';

import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';

import type { SendStateProps } from '../../molecules';

import { Pill } from '../../atoms';
import { SendStatePill } from '../../molecules';

export interface VisitMarksProps extends SendStateProps {
  isOverstay: boolean;
}

export function VisitMarks({ isOverstay, sendState }: VisitMarksProps): ReactElement {
  const { t } = useTranslation('visits');
  return (
    <>
      {isOverstay && <Pill icon={ClockAlert} label={t('overstay')} tone="danger" />}
      {sendState && <SendStatePill sendState={sendState} />}
    </>
  );
}
