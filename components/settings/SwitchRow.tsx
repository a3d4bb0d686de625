import { selectionAsync } from 'expo-haptics';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, durationsMs, radii } from '@/constants/theme';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';

const TRACK_WIDTH = 46;
const TRACK_PADDING = 2;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface Props extends Pick<
  ComponentProps<typeof ListRow>,
  'icon' | 'title' | 'subtitle' | 'subtitleColor'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.fast }) },
    ],
  }));

  function handlePress(): void {
    void selectionAsync();
    onChange(!isOn);
  }

  return (
    <Touchable role="switch" aria-checked={isOn} onPress={handlePress}>
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { backgroundColor: colors.accentMuted },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textTertiary,
  },
  thumbOn: { backgroundColor: colors.accent },
});
