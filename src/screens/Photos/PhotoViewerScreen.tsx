import type { ReactElement } from 'react';

import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';

import type { StackRouteProps } from '@/navigation/routes';

import { themes } from '@/assets/theme';
import { ActionBar, Button, Skeleton, StackScreen, StateView } from '@/components';
import { UNAVAILABLE_PHOTO_STYLES, ZoomablePhoto } from '@/components/organisms/photos';
import { ThemeProvider } from '@/context/ThemeContext';
import { usePhoto } from '@/hooks/photos';

export function PhotoViewerScreen({
  navigation,
  route,
}: StackRouteProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { photo, reportImageError, retryLoading } = usePhoto(route.params.photoKey);
  const [isZoomed, setIsZoomed] = useState(false);
  const retryAction = { label: t('common:actions.retry'), onPress: retryLoading };
  const footer = photo.state === 'ready' && (
    <ActionBar>
      <Button
        icon={isZoomed ? ZoomOut : ZoomIn}
        label={t(isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
        onPress={() => setIsZoomed(!isZoomed)}
        size="medium"
        variant="outline"
      />
    </ActionBar>
  );

  return (
    <ThemeProvider appearance="dark">
      <StatusBar barStyle="light-content" />
      <StackScreen
        backdrop={<View style={styles.backdrop} />}
        contentStyle={styles.content}
        footer={footer}
        isScrollable={false}
        onBack={navigation.goBack}
        title={t('viewer.title')}
      >
        {photo.state === 'loading' && (
          <View accessible aria-busy aria-label={t('states.loading')} role="progressbar">
            <Skeleton height={280} radius={0} />
          </View>
        )}
        {photo.state === 'ready' && (
          <ZoomablePhoto
            isZoomed={isZoomed}
            label={t('viewer.title')}
            onImageError={reportImageError}
            uri={photo.uri}
          />
        )}
        {photo.state !== 'loading' && photo.state !== 'ready' && (
          <StateView
            {...UNAVAILABLE_PHOTO_STYLES[photo.state]}
            action={photo.state === 'offline' ? undefined : retryAction}
            hint={t(`states.${photo.state}.hint`)}
            title={t(`states.${photo.state}.title`)}
          />
        )}
      </StackScreen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: themes.dark.colors.mediaBackground, flex: 1 },
  content: { justifyContent: 'center', paddingHorizontal: 0 },
});
