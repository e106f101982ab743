import type { ReactElement, ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import type { ColorName, TextVariant } from '@/assets/theme';

import { spacing } from '@/assets/theme';
import { useIsLargeText } from '@/utils';

import type { RowPosition } from './RowSurface';

import { AppText, Icon, PressableArea } from '../atoms';
import { RowSurface } from './RowSurface';

export interface ListRowProps
  extends RowPosition, Pick<PressableProps, 'aria-busy' | 'aria-checked' | 'aria-label' | 'role'> {
  hasChevron?: boolean;
  isDisabled?: boolean;
  leading?: ReactNode;
  /** A status, value or button, shown under `trailing`, or with large text under the subtitle. */
  marks?: ReactNode;
  onPress?: () => void;
  subtitle?: ReactNode;
  title: string;
  titleTone?: ColorName;
  trailing?: ReactNode;
}

function renderSecondary(content: ReactNode, variant: TextVariant): ReactNode {
  if (typeof content !== 'string') {
    return content;
  }
  return content ? (
    <AppText tone="secondary" variant={variant}>
      {content}
    </AppText>
  ) : null;
}

export function ListRow({
  hasChevron,
  isDisabled,
  isFirst,
  isLast,
  leading,
  marks,
  onPress,
  subtitle,
  title,
  titleTone,
  trailing,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const markContent = renderSecondary(marks, 'caption');
  const trailingMarks = !isLargeText && markContent;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        {/* A row that opens nothing is the only place to read its whole title. */}
        <AppText
          numberOfLines={onPress ? 2 : undefined}
          tone={isDisabled ? 'secondary' : titleTone}
          variant="label"
        >
          {title}
        </AppText>
        {renderSecondary(subtitle, 'subtitle')}
        {isLargeText && Boolean(marks) && <View style={styles.marks}>{markContent}</View>}
      </View>
      {Boolean(trailing || trailingMarks) && (
        <View style={styles.trailing}>
          {renderSecondary(trailing, 'caption')}
          {trailingMarks}
        </View>
      )}
      {hasChevron && <Icon icon={ChevronRight} tone="secondary" />}
    </>
  );

  return (
    <RowSurface isFirst={isFirst} isLast={isLast}>
      {onPress ? (
        <PressableArea
          {...accessibilityProps}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.row}
        >
          {content}
        </PressableArea>
      ) : (
        <View {...accessibilityProps} style={styles.row}>
          {content}
        </View>
      )}
    </RowSurface>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 11,
  },
  text: { flex: 1 },
  trailing: { alignItems: 'flex-end', gap: 2, maxWidth: '48%' },
});
