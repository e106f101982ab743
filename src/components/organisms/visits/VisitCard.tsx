import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Visit } from '@domain';

import { spacing } from '@/assets/theme';

import type { VisitMarksProps } from './VisitMarks';

import { AppText, Avatar, Card, Divider, PlateTag, RecordTitle } from '../../atoms';
import { DetailRow } from '../../molecules';
import { VisitMarks } from './VisitMarks';

interface VisitCardProps extends VisitMarksProps {
  durationText: string;
  entryTimeText: string;
  /** Replaces the avatar. */
  photo?: ReactNode;
  visit: Visit;
}

export function VisitCard({
  durationText,
  entryTimeText,
  photo,
  visit,
  ...marks
}: VisitCardProps): ReactElement {
  const { t } = useTranslation(['visits', 'common']);
  const { approval, overrideNote, passType, plate, watchlistNote } = visit;

  return (
    <Card>
      <View style={styles.identity}>
        {photo ?? <Avatar name={visit.visitorName} size={56} />}
        <View style={styles.name}>
          <RecordTitle text={visit.visitorName} />
          <AppText tone="secondary">{t('common:visitor.unit', { label: visit.unitLabel })}</AppText>
        </View>
      </View>
      {(marks.isOverstay || marks.sendState) && (
        <View style={styles.marks}>
          <VisitMarks {...marks} />
        </View>
      )}
      <Divider />
      <DetailRow label={t('common:visitLabels.entered')} value={entryTimeText} />
      <DetailRow label={t('exit.timeInside')} value={durationText} />
      <DetailRow
        label={t('common:visitLabels.plate')}
        value={plate ? <PlateTag plate={plate} /> : t('common:visitor.onFoot')}
      />
      <DetailRow label={t('common:visitLabels.companions')} value={visit.companions} />
      {passType && <DetailRow label={t('exit.pass')} value={t(`common:passTypes.${passType}`)} />}
      {approval !== 'pass' && (
        <DetailRow
          label={t('common:visitLabels.approval')}
          value={t(`common:approvals.${approval}`)}
        />
      )}
      <DetailRow label={t('common:visitLabels.admittedBy')} value={visit.entryGuardName} />
      {overrideNote ? (
        <DetailRow label={t('exit.overrideNote')} layout="stacked" value={overrideNote} />
      ) : null}
      {watchlistNote ? (
        <DetailRow
          label={t('common:visitLabels.watchlistNote')}
          layout="stacked"
          value={watchlistNote}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.md },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  name: { alignSelf: 'center', flex: 1 },
});
