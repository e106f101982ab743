import type { ReactElement, ReactNode } from 'react';

import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenMessageHost } from '../FloatingMessageProvider';

interface BannerLayoutProps {
  banners: ReactNode;
  children: ReactNode;
}

/**
 * Shows `banners` under the status bar and adds their height to the top inset of `children`.
 * Moving the screens down instead would offset their keyboard avoidance by that height.
 */
export function BannerLayout({ banners, children }: BannerLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  const screenInsets = useMemo(
    () => ({ ...insets, top: insets.top + bannerHeight }),
    [bannerHeight, insets],
  );

  return (
    <>
      <SafeAreaInsetsContext value={screenInsets}>
        {children}
        <ScreenMessageHost />
      </SafeAreaInsetsContext>
      <View
        onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
        style={[styles.banners, { top: insets.top }]}
      >
        {banners}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ banners: { left: 0, position: 'absolute', right: 0 } });
