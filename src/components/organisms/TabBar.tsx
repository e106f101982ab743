import type { ReactElement } from 'react';

import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs, radii, sizes } from '@/assets/theme';
import { createThemedStyles } from '@/utils';

import type { IconComponent } from '../atoms';

import { AppText, Icon, PressableArea } from '../atoms';

export interface TabItem {
  icon: IconComponent;
  key: string;
  label: string;
}

interface TabBarProps {
  activeIndex: number;
  onSelect: (index: number) => void;
  tabs: readonly TabItem[];
}

export function TabBar({ activeIndex, onSelect, tabs }: TabBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const position = useSharedValue(activeIndex);
  const indicatorOffset = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.value * 100}%` }],
  }));

  useEffect(() => {
    position.value = withTiming(activeIndex, { duration: durationsMs.indicator });
  }, [activeIndex, position]);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Animated.View
        style={[styles.indicatorTrack, { width: `${100 / tabs.length}%` }, indicatorOffset]}
      >
        <View style={styles.indicator} />
      </Animated.View>
      {tabs.map(({ icon, key, label }, index) => {
        const isActive = index === activeIndex;
        const tone = isActive ? 'accent' : 'secondary';
        return (
          <PressableArea
            accessibilityLargeContentTitle={label}
            accessibilityShowsLargeContentViewer
            aria-label={label}
            aria-selected={isActive}
            key={key}
            onPress={() => onSelect(index)}
            role="tab"
            style={styles.tab}
          >
            <Icon icon={icon} size={sizes.headerIcon} tone={tone} />
            {/* Five labels fill a 360 pt bar, so they keep their size as system tab bars do. */}
            <AppText
              allowFontScaling={false}
              numberOfLines={1}
              style={styles.label}
              tone={tone}
              variant="caption"
              weight={isActive ? 'semibold' : 'regular'}
            >
              {label}
            </AppText>
          </PressableArea>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    backgroundColor: colors.background,
    borderColor: colors.divider,
    borderTopWidth: 1,
    flexDirection: 'row',
  },
  indicator: { backgroundColor: colors.accent, borderRadius: radii.full, height: 3, width: '60%' },
  indicatorTrack: { alignItems: 'center', left: 0, position: 'absolute', top: 0 },
  label: { letterSpacing: -0.4 },
  tab: { alignItems: 'center', flex: 1, gap: 2, paddingBottom: 6, paddingTop: 10 },
}));
