import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';

import type { UploadState } from './incidentStyles';

import { UPLOAD_STYLES } from './incidentStyles';

interface UploadNoticeProps {
  onReview: () => void;
  uploadState: UploadState;
}

export function UploadNotice({ onReview, uploadState }: UploadNoticeProps): ReactElement {
  const { t } = useTranslation(['incidents', 'common']);
  const hasFailed = uploadState === 'failed' || uploadState === 'photos_failed';
  return (
    <Notice
      {...UPLOAD_STYLES[uploadState]}
      action={
        hasFailed ? { label: t('common:actions.seePendingItems'), onPress: onReview } : undefined
      }
      message={t(`upload.${uploadState}.message`)}
      title={t(`upload.${uploadState}.label`)}
    />
  );
}
