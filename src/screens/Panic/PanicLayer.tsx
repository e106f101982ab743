import type { ReactElement, ReactNode } from 'react';

import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PanicSlots } from '@/components';

import { PanicSlotContext } from '@/components';
import { BannerLayout } from '@/components/organisms/panic';
import { useStoreSelector } from '@/hooks/app';
import { selectSessionUser } from '@/store';
import { selectIsPanicScreenOpen } from '@/store/selectors/panic';

import { OwnAlertBanner } from './OwnAlertBanner';
import { PanicControl } from './PanicControl';
import { PanicOverlay } from './PanicOverlay';
import { UnansweredAlertBanner } from './UnansweredAlertBanner';

/** Wraps the navigator, so that a lock or an expiry does not interrupt a panic alert. */
export function PanicLayer({ children }: { children: ReactNode }): ReactElement {
  const isSignedIn = useStoreSelector((state) => selectSessionUser(state) !== null);
  const isPanicScreenOpen = useStoreSelector(selectIsPanicScreenOpen);
  const slots = useMemo<PanicSlots>(
    () => ({
      areSheetsHidden: isPanicScreenOpen,
      floating: isSignedIn && <PanicControl variant="floating" />,
      header: isSignedIn && <PanicControl variant="header" />,
    }),
    [isPanicScreenOpen, isSignedIn],
  );

  const banners = (
    <>
      <UnansweredAlertBanner />
      <OwnAlertBanner />
    </>
  );

  return (
    <PanicSlotContext value={slots}>
      {/* A collapsable view would be created when it is hidden, which moves the native screens. */}
      <View aria-hidden={isPanicScreenOpen} collapsable={false} style={styles.screens}>
        <BannerLayout banners={banners}>{children}</BannerLayout>
      </View>
      {isPanicScreenOpen && <PanicOverlay />}
    </PanicSlotContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
