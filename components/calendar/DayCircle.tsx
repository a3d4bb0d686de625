import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, LARGE_FONT_SCALE, radii } from '@/constants/theme';
import type { IsoDate } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  date: IsoDate;
  accessibilityLabel: string;
  fillColor?: string;
  /** Outlines a day that has pages but no `fillColor`. */
  hasPages?: boolean;
  isToday?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function DayCircle({
  date,
  accessibilityLabel,
  fillColor,
  hasPages,
  isToday,
  isDisabled,
  onPress,
}: Props): ReactNode {
  const isFilled = fillColor !== undefined;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.ring, isToday && styles.todayRing]}>
        <View
          style={[
            styles.circle,
            hasPages && styles.outlined,
            isFilled && { backgroundColor: fillColor, borderWidth: 0 },
          ]}
        >
          <Text
            variant="bodySmall"
            color={isFilled ? 'background' : 'textSecondary'}
            isStrong={isFilled}
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
          >
            {formatDate(date, 'day')}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  ring: { padding: 3, borderRadius: radii.pill, borderWidth: 1, borderColor: colors.transparent },
  outlined: {
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  todayRing: { borderColor: colors.accent },
  circle: {
    width: 33,
    height: 33,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
