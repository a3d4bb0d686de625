import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue, type ViewProps } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, durationsMs, radii, spacing } from '@/constants/theme';
import { translate } from '@/locales';

const MIN_OPACITY = 0.4;

/** Slowly pulses the opacity of its children while something is awaited. */
export function PulseView({ style, ...viewProps }: ViewProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (isMotionReduced) return undefined;
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: durationsMs.pulse }), -1, true));
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}

/** A placeholder of `SkeletonBlock`s in the shape of the content that is loading. */
export function Skeleton({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return (
    <PulseView
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={[styles.skeleton, style]}
    >
      {children}
    </PulseView>
  );
}

interface BlockProps {
  height: number;
  width?: DimensionValue;
}

export function SkeletonBlock({ height, width = '100%' }: BlockProps): ReactNode {
  return <View style={[styles.block, { height, width }]} />;
}

/** The shape of a paragraph. */
export function SkeletonLines(): ReactNode {
  return (
    <View style={styles.lines}>
      <SkeletonBlock height={12} />
      <SkeletonBlock height={12} width="92%" />
      <SkeletonBlock height={12} width="58%" />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  lines: { gap: 12, paddingVertical: 6 },
  block: { backgroundColor: colors.border, borderRadius: radii.lg },
});
