import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radii, sizes } from '@/constants/theme';
import { FULL_CROP, moveCropEdge, type Crop, type Size } from '@/utils/crop';

export const HANDLE_RADIUS = sizes.touchTarget / 2;

/** A corner handle moves both edges, and a side handle moves one. */
export interface HandleEdges {
  xEdge?: 'left' | 'right';
  yEdge?: 'top' | 'bottom';
}

interface Props extends HandleEdges {
  /** Follows the gesture on the UI thread; `onChange` is called when the gesture ends. */
  liveCrop: SharedValue<Crop>;
  imageSize: Size;
  onChange: (crop: Crop) => void;
}

export function CropHandle({ xEdge, yEdge, liveCrop, imageSize, onChange }: Props): ReactNode {
  const { width, height } = imageSize;
  const initialCrop = useSharedValue(FULL_CROP);

  const panGesture = Gesture.Pan()
    .minDistance(0)
    .onStart(() => initialCrop.set(liveCrop.get()))
    .onUpdate(({ translationX, translationY }) => {
      let crop = initialCrop.get();
      if (xEdge) crop = moveCropEdge(crop, xEdge, translationX / width);
      if (yEdge) crop = moveCropEdge(crop, yEdge, translationY / height);
      liveCrop.set(crop);
    })
    .onEnd(() => scheduleOnRN(onChange, liveCrop.get()));

  const positionStyle = useAnimatedStyle(() => {
    const crop = liveCrop.get();
    const x = xEdge ? crop[xEdge] : (crop.left + crop.right) / 2;
    const y = yEdge ? crop[yEdge] : (crop.top + crop.bottom) / 2;
    return { transform: [{ translateX: x * width }, { translateY: y * height }] };
  });

  const sideStyle = xEdge ? styles.verticalSide : styles.horizontalSide;
  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View
        testID={['crop', yEdge, xEdge].filter(Boolean).join('-')}
        style={[styles.target, positionStyle]}
      >
        <View style={[styles.marker, xEdge && yEdge ? styles.corner : sideStyle]} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: { borderRadius: radii.pill, backgroundColor: colors.accent },
  corner: { width: 18, height: 18 },
  verticalSide: { width: 6, height: 24 },
  horizontalSide: { width: 24, height: 6 },
});
