import type { ReactElement } from 'react';

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Incident } from '@domain';

import { spacing } from '@/assets/theme';
import { IconDisc, ListRow, MetaLine } from '@/components';

import type { UploadState } from './incidentStyles';

import { IncidentPills } from './IncidentPills';
import { CATEGORY_ICONS, SEVERITY_STYLES } from './incidentStyles';

interface IncidentRowProps {
  incident: Incident;
  isFirst: boolean;
  isLast: boolean;
  onPress: (incidentId: string) => void;
  timeText: string;
  uploadState?: UploadState;
}

export const IncidentRow = memo(function IncidentRow({
  incident,
  isFirst,
  isLast,
  onPress,
  timeText,
  uploadState,
}: IncidentRowProps): ReactElement {
  const { t } = useTranslation(['incidents', 'common']);
  const { category, id, severity, status, title } = incident;
  const categoryText = t(`common:incidentCategories.${category}`);
  const labelParts = [
    title,
    categoryText,
    t('severityLabel', { severity: t(`common:incidentSeverities.${severity}`) }),
    t(`common:incidentStatuses.${status}`),
    timeText,
    uploadState && t(`upload.${uploadState}.label`),
  ];

  return (
    <ListRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      hasChevron
      isFirst={isFirst}
      isLast={isLast}
      leading={<IconDisc icon={CATEGORY_ICONS[category]} tone={SEVERITY_STYLES[severity].tone} />}
      onPress={() => onPress(id)}
      subtitle={
        <View style={styles.subtitle}>
          <MetaLine parts={[categoryText, timeText]} />
          <IncidentPills incident={incident} uploadState={uploadState} />
        </View>
      }
      title={title}
    />
  );
});

const styles = StyleSheet.create({ subtitle: { gap: spacing.sm } });
