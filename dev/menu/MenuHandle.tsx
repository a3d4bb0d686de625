import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  const icon = <Icon name="construct-outline" size={14} color="info" />;
  if (!isProminent) {
    return (
      <View style={styles.tabFrame}>
        <Touchable aria-label="Dev menu" onPress={onPress} style={styles.tab}>
          {icon}
        </Touchable>
      </View>
    );
  }
  return (
    <Touchable
      aria-label="Dev menu"
      onPress={onPress}
      style={[styles.button, { top: top + spacing.sm }]}
    >
      {icon}
      <Text variant="bodySmall" color="info" isStrong>
        Dev menu
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.infoSurface,
  },
  // Clips the tab, which would otherwise let a browser scroll the whole app sideways.
  tabFrame: {
    position: 'absolute',
    top: '55%',
    right: 0,
    width: VISIBLE_TAB_WIDTH,
    overflow: 'hidden',
  },
  tab: {
    width: sizes.touchTarget,
    paddingLeft: 5,
    borderRadius: radii.md,
    backgroundColor: colors.infoSurface,
  },
});
