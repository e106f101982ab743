import type { ReactElement } from 'react';

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Pill } from '../atoms';

export const SEND_STATE_STYLES = {
  failed: { icon: CloudAlert, tone: 'danger' },
  pending: { icon: CloudUpload, tone: 'warning' },
} as const;

export interface SendStateProps {
  /** Absent when the server holds the record. */
  sendState?: keyof typeof SEND_STATE_STYLES;
}

export function SendStatePill({ sendState }: Required<SendStateProps>): ReactElement {
  const { t } = useTranslation('common');
  return <Pill {...SEND_STATE_STYLES[sendState]} label={t(`states.${sendState}`)} />;
}
