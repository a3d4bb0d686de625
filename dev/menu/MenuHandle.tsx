import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

const VISIBLE_TAB_WIDTH = sizes.screenPadding - 2;

interface Props {
  /** A labelled button in the top corner, instead of a tab within the screen's margin. */
  isProminent: boolean;
  onPress: () => void;
}

export function MenuHandle({ isProminent, onPress }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Touchable
      aria-label="Dev menu"
      onPress={onPress}
      style={[styles.base, isProminent ? [styles.button, { top: top + spacing.sm }] : styles.tab]}
    >
      <Icon name="construct-outline" size={14} color="info" />
      {isProminent && (
        <Text variant="bodySmall" color="info" isStrong>
          Dev menu
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: { position: 'absolute', backgroundColor: colors.infoSurface },
  button: {
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  tab: {
    top: '55%',
    right: VISIBLE_TAB_WIDTH - sizes.touchTarget,
    width: sizes.touchTarget,
    paddingLeft: 5,
    borderRadius: radii.md,
  },
});
