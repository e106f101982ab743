import type { ReactElement } from 'react';

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RowPosition } from '@/components';
import type { Pass, PassRejectionReason } from '@domain';

import { spacing } from '@/assets/theme';
import { Avatar, ListRow, MetaLine, Pill } from '@/components';

import { getPassProblemStyle } from './passProblemStyle';

interface ExpectedPassRowProps extends RowPosition {
  onPress: (pass: Pass) => void;
  pass: Pass;
  rejectionReason: PassRejectionReason | null;
  validityText: string;
}

export const ExpectedPassRow = memo(function ExpectedPassRow({
  onPress,
  pass,
  rejectionReason,
  validityText,
  ...position
}: ExpectedPassRowProps): ReactElement {
  const { t } = useTranslation('common');
  const typeText = t(`passTypes.${pass.type}`);
  const statusText = rejectionReason ? t(`denialReasons.${rejectionReason}`) : typeText;
  const unitText = t('visitor.unit', { label: pass.unitLabel });

  return (
    <ListRow
      {...position}
      aria-label={[pass.visitorName, unitText, statusText, validityText].join(', ')}
      leading={<Avatar name={pass.visitorName} />}
      onPress={() => onPress(pass)}
      subtitle={
        <>
          <MetaLine parts={[pass.unitLabel, typeText]} />
          {pass.type !== 'permanent' && <MetaLine parts={[validityText]} />}
          {rejectionReason && (
            <View style={styles.status}>
              <Pill {...getPassProblemStyle(rejectionReason)} label={statusText} />
            </View>
          )}
        </>
      }
      title={pass.visitorName}
    />
  );
});

const styles = StyleSheet.create({ status: { alignItems: 'flex-start', paddingTop: spacing.xs } });
