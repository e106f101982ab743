import type { ReactElement } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SupervisorAlert } from '@domain';

import { spacing } from '@/assets/theme';

import { AppText, Card, Divider, Pill, PlateTag, RecordTitle } from '../../atoms';
import { DetailRow, IconLine, Notice } from '../../molecules';
import { PROBLEM_ICONS } from './problemIcons';

interface SupervisorAlertDetailsProps {
  alert: SupervisorAlert;
  entryTimeText: string;
  isVisitorInside: boolean;
}

export function SupervisorAlertDetails({
  alert,
  entryTimeText,
  isVisitorInside,
}: SupervisorAlertDetailsProps): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  return (
    <>
      {alert.problems.map((problem) => (
        <Notice
          icon={PROBLEM_ICONS[problem]}
          key={problem}
          message={t(`review.problems.${problem}`)}
          title={t(`common:admissionProblems.${problem}`)}
          tone="warning"
        />
      ))}
      <Card>
        <View style={styles.header}>
          <View style={styles.identity}>
            <RecordTitle text={alert.visitorName} />
            <AppText tone="secondary">
              {t('common:visitor.unit', { label: alert.unitLabel })}
            </AppText>
          </View>
          {isVisitorInside && <Pill icon={LogIn} label={t('review.inside')} tone="warning" />}
        </View>
        <Divider />
        <DetailRow label={t('common:visitLabels.entered')} value={entryTimeText} />
        <DetailRow label={t('common:visitLabels.admittedBy')} value={alert.guardName} />
        {alert.plate ? (
          <DetailRow
            label={t('common:visitLabels.plate')}
            value={<PlateTag plate={alert.plate} />}
          />
        ) : null}
        {alert.note ? (
          <DetailRow label={t('review.note')} layout="stacked" value={alert.note} />
        ) : null}
        {alert.verifiedOffline && <IconLine icon={CloudOff} text={t('review.verifiedOffline')} />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  identity: { flexGrow: 1, maxWidth: '100%' },
});
