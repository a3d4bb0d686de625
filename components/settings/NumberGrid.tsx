import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, LARGE_FONT_SCALE, radii } from '@/constants/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

const CELL_PADDING = 2;

interface Props {
  label: string;
  values: number[];
  selectedValue: number;
  columnCount: number;
  formatValue: (value: number) => string;
  onSelect: (value: number) => void;
}

export function NumberGrid({
  label,
  values,
  selectedValue,
  columnCount,
  formatValue,
  onSelect,
}: Props): ReactNode {
  // Rounded down, so that a rounding error cannot wrap the last cell of a row.
  const flexBasis = `${Math.floor(100 / columnCount) - 1}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            accessibilityHint={label}
            onPress={() => onSelect(value)}
            style={[styles.cell, { flexBasis }]}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <Text
                color={isSelected ? 'background' : 'textPrimary'}
                isStrong={isSelected}
                numberOfLines={1}
                maxFontSizeMultiplier={LARGE_FONT_SCALE}
              >
                {formatValue(value)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
  },
  selectedFace: { backgroundColor: colors.accent },
});
