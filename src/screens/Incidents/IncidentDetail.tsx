import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AppNavigation } from '@/navigation/routes';
import type { Incident } from '@domain';

import { Card, DetailRow, FormTextField, RecordTitle, StackScreen } from '@/components';
import {
  IncidentPills,
  IncidentSummary,
  StatusHistory,
  UploadNotice,
} from '@/components/organisms/incidents';
import { useNowMs, useStoreSelector, useTimeFormatter } from '@/hooks/app';
import { useResolutionForm, useStatusChange } from '@/hooks/incidents';
import { PhotoThumbnail } from '@/screens/Photos';
import { selectIncidentUploadStates } from '@/store/selectors/incidents';

import { StatusFooter } from './StatusFooter';

const THUMBNAIL_SIZE = 72;

export function IncidentDetail({ incident }: { incident: Incident }): ReactElement {
  const { t } = useTranslation('incidents');
  const navigation = useNavigation<AppNavigation>();
  const timeFormatter = useTimeFormatter();
  const nowMs = useNowMs();
  const uploadState = useStoreSelector((state) =>
    selectIncidentUploadStates(state).get(incident.id),
  );
  const statusChange = useStatusChange(incident);
  const { control, note, noteProblem } = useResolutionForm(incident);

  return (
    <StackScreen
      footer={
        <StatusFooter
          currentStatus={incident.status}
          noteProblem={noteProblem}
          resolutionNote={note}
          statusChange={statusChange}
        />
      }
      onBack={navigation.goBack}
      title={t('detail.title')}
    >
      <RecordTitle text={incident.title} />
      <IncidentPills hasCategory incident={incident} />
      {uploadState && (
        <UploadNotice
          onReview={() => navigation.navigate('PendingItems')}
          uploadState={uploadState}
        />
      )}
      <IncidentSummary
        incident={incident}
        renderThumbnail={(photoKey) => (
          <PhotoThumbnail key={photoKey} photoKey={photoKey} size={THUMBNAIL_SIZE} />
        )}
      />
      <StatusHistory
        formatTimestamp={(atMs) => timeFormatter.formatTimestamp(atMs, nowMs)}
        incident={incident}
      />
      {incident.resolutionNote ? (
        <Card>
          <DetailRow label={t('status.note')} layout="stacked" value={incident.resolutionNote} />
        </Card>
      ) : null}
      {statusChange.nextStatus === 'resolved' && (
        <FormTextField
          control={control}
          label={t('status.note')}
          multiline
          name="note"
          placeholder={t('status.notePlaceholder')}
        />
      )}
    </StackScreen>
  );
}
