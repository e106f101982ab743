import type { ReactElement } from 'react';

import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SupervisorAlert } from '@domain';

import type { RowPosition } from '../../molecules';

import { IconDisc } from '../../atoms';
import { ListRow, MetaLine } from '../../molecules';
import { PROBLEM_ICONS } from './problemIcons';

interface SupervisorAlertRowProps extends RowPosition {
  alert: SupervisorAlert;
  onPress: (alertId: string) => void;
  timeText: string;
}

export const SupervisorAlertRow = memo(function SupervisorAlertRow({
  alert: { id, problems, unitLabel, visitorName },
  onPress,
  timeText,
  ...position
}: SupervisorAlertRowProps): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  // The server raises no alert without a problem.
  const [firstProblem = 'invalid_code', ...otherProblems] = problems;
  const problem = t(`common:admissionProblems.${firstProblem}`);
  const title =
    otherProblems.length > 0
      ? t('review.moreProblems', { extraCount: otherProblems.length, problem })
      : problem;
  const details = [visitorName, unitLabel, timeText];

  return (
    <ListRow
      {...position}
      aria-label={[title, ...details].join(', ')}
      hasChevron
      leading={<IconDisc icon={PROBLEM_ICONS[firstProblem]} tone="warning" />}
      onPress={() => onPress(id)}
      subtitle={<MetaLine parts={details} />}
      title={title}
    />
  );
});
