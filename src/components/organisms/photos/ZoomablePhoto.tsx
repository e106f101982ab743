import type { ReactElement } from 'react';

import { useRef, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

// Enough to read a plate on a photo of a whole car.
const ZOOM_SCALE = 2.5;

interface ZoomablePhotoProps {
  isZoomed: boolean;
  label: string;
  onImageError: () => void;
  uri: string;
}

/** Fits its parent. When zoomed it starts at its centre and scrolls in both directions. */
export function ZoomablePhoto({
  isZoomed,
  label,
  onImageError,
  uri,
}: ZoomablePhotoProps): ReactElement {
  const [{ height, width }, setViewport] = useState({ height: 0, width: 0 });
  const scale = isZoomed ? ZOOM_SCALE : 1;
  const horizontalScroll = useRef<ScrollView>(null);
  const verticalScroll = useRef<ScrollView>(null);

  function scrollToCenter(): void {
    const offsetRatio = (scale - 1) / 2;
    horizontalScroll.current?.scrollTo({ animated: false, x: width * offsetRatio });
    verticalScroll.current?.scrollTo({ animated: false, y: height * offsetRatio });
  }

  return (
    <View onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)} style={styles.fill}>
      <ScrollView onContentSizeChange={scrollToCenter} ref={verticalScroll}>
        <ScrollView horizontal onContentSizeChange={scrollToCenter} ref={horizontalScroll}>
          <Image
            accessible
            aria-label={label}
            onError={onImageError}
            resizeMode="contain"
            role="img"
            source={{ uri }}
            style={{ height: height * scale, width: width * scale }}
          />
        </ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
