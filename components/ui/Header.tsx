import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LARGE_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { Text } from './Text';

interface Props {
  title: string;
  /** An `IconButton` at the end of the bar. */
  action?: ReactNode;
  onBack?: () => void;
}

export function Header({ title, action, onBack = navigateBack }: Props): ReactNode {
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-back" label={translate('common.back')} onPress={onBack} />
      <Text
        variant="heading"
        role="heading"
        isCentered
        numberOfLines={2}
        style={styles.title}
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
      >
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1, marginHorizontal: 0 },
  action: { minWidth: sizes.touchTarget },
});
