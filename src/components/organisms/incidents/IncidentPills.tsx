import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Incident } from '@domain';

import { Pill } from '@/components';

import type { UploadState } from './incidentStyles';

import { SEVERITY_STYLES, STATUS_TONES, UPLOAD_STYLES } from './incidentStyles';

interface IncidentPillsProps {
  hasCategory?: boolean;
  incident: Incident;
  uploadState?: UploadState;
}

export function IncidentPills({
  hasCategory,
  incident: { category, severity, status },
  uploadState,
}: IncidentPillsProps): ReactElement {
  const { t } = useTranslation(['incidents', 'common']);
  return (
    <View style={styles.pills}>
      <Pill {...SEVERITY_STYLES[severity]} label={t(`common:incidentSeverities.${severity}`)} />
      {hasCategory && <Pill label={t(`common:incidentCategories.${category}`)} tone="secondary" />}
      <Pill label={t(`common:incidentStatuses.${status}`)} tone={STATUS_TONES[status]} />
      {uploadState && (
        <Pill {...UPLOAD_STYLES[uploadState]} label={t(`upload.${uploadState}.label`)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
