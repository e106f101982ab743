import type { ReactElement } from 'react';

import { useState } from 'react';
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
  const centerOffset = (scale - 1) / 2;

  return (
    <View onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)} style={styles.fill}>
      <ScrollView contentOffset={{ x: 0, y: height * centerOffset }} key={scale}>
        <ScrollView contentOffset={{ x: width * centerOffset, y: 0 }} horizontal>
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
