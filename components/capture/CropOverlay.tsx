import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { colors } from '@/constants/theme';
import type { Crop, Size } from '@/utils/crop';
import { CropHandle, HANDLE_RADIUS, type HandleEdges } from './CropHandle';

/** The corners come last, so they receive the touch where handles overlap. */
const HANDLES: HandleEdges[] = [
  { xEdge: 'left' },
  { xEdge: 'right' },
  { yEdge: 'top' },
  { yEdge: 'bottom' },
  { xEdge: 'left', yEdge: 'top' },
  { xEdge: 'right', yEdge: 'top' },
  { xEdge: 'left', yEdge: 'bottom' },
  { xEdge: 'right', yEdge: 'bottom' },
];

interface Props {
  crop: Crop;
  imageSize: Size;
  onChange: (crop: Crop) => void;
}

/** Covers an image that has `HANDLE_RADIUS` of padding. `CropControls` is its accessible equivalent. */
export function CropOverlay({ crop, imageSize, onChange }: Props): ReactNode {
  const { width, height } = imageSize;
  const liveCrop = useSharedValue(crop);
  useEffect(() => liveCrop.set(crop), [crop, liveCrop]);

  // A border as wide as the image dims everything outside the crop.
  const borderWidth = Math.max(width, height);
  const scrimStyle = useAnimatedStyle(() => {
    const { left, top, right, bottom } = liveCrop.get();
    return {
      left: left * width - borderWidth,
      top: top * height - borderWidth,
      width: (right - left) * width + 2 * borderWidth,
      height: (bottom - top) * height + 2 * borderWidth,
    };
  });

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View style={[styles.imageArea, imageSize]}>
        <Animated.View style={[styles.scrim, { borderWidth }, scrimStyle]}>
          <View style={styles.outline} />
        </Animated.View>
      </View>
      {HANDLES.map((edges, index) => (
        <CropHandle
          key={index}
          {...edges}
          liveCrop={liveCrop}
          imageSize={imageSize}
          onChange={onChange}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  imageArea: { margin: HANDLE_RADIUS, overflow: 'hidden', pointerEvents: 'none' },
  // With hidden overflow, iOS draws a uniform border on the GPU instead of into a bitmap.
  scrim: { position: 'absolute', borderColor: colors.scrim, overflow: 'hidden' },
  outline: { flex: 1, borderWidth: 2, borderColor: colors.accent },
});
