import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { colors, radii, spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { MIN_SCALE, panZoom, scaleZoom, type Zoom } from '@/utils/zoom';
import { IconButton } from '../ui/IconButton';

const BUTTON_ZOOM_FACTOR = 1.6;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
/** In a shorter viewport, as above a keyboard, the buttons would cover the handwriting. */
const MIN_HEIGHT_FOR_BUTTONS = 200;
/** A4, until the image has loaded. */
const DEFAULT_ASPECT_RATIO = Math.SQRT1_2;

/** Fills its parent. Supports pinch, drag and double tap, and has buttons for one-finger zoom. */
export function ZoomableImage({ uri }: { uri: string }): ReactNode {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const zoom = useSharedValue<Zoom>({ scale: MIN_SCALE, x: 0, y: 0 });
  const viewport = { width, height, imageHeight: width / aspectRatio };

  function scaleBy(factor: number, focalX: number, focalY: number): void {
    'worklet';
    zoom.set(scaleZoom(zoom.get(), viewport, factor, focalX, focalY));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      scaleBy(scaleChange, focalX, focalY),
    ),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        zoom.set(panZoom(zoom.get(), viewport, changeX, changeY)),
      ),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(spacing.lg)
      .onStart(({ x, y }) => {
        const { scale } = zoom.get();
        scaleBy(scale > MIN_SCALE ? 0 : DOUBLE_TAP_ZOOM_FACTOR, x, y);
      }),
  );

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = panZoom(zoom.get(), viewport, 0, 0);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
          style={styles.viewport}
        >
          <Animated.View
            style={[styles.content, { width, height: viewport.imageHeight }, animatedStyle]}
          >
            <Image
              source={{ uri }}
              cachePolicy="none"
              allowDownscaling={false}
              accessible
              accessibilityLabel={translate('page.image.label')}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      {height >= MIN_HEIGHT_FOR_BUTTONS && (
        <View style={styles.buttons}>
          <IconButton
            icon="remove"
            color="white"
            label={translate('page.image.zoomOut')}
            onPress={() => scaleBy(1 / BUTTON_ZOOM_FACTOR, width / 2, height / 2)}
          />
          <IconButton
            icon="add"
            color="white"
            label={translate('page.image.zoomIn')}
            onPress={() => scaleBy(BUTTON_ZOOM_FACTOR, width / 2, height / 2)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});
