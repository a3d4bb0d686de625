import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const STEPS = [
  { key: 'encrypted', icon: 'phone-portrait-outline' },
  { key: 'read', icon: 'glasses-outline' },
  { key: 'stored', icon: 'lock-closed-outline' },
] as const;

/** A timeline of where a page is encrypted and where it is plaintext. */
export function ProcessingSteps(): ReactNode {
  return (
    <View>
      {STEPS.map(({ key, icon }, index) => {
        const isLast = index === STEPS.length - 1;
        return (
          <View key={key} accessible style={styles.step}>
            <View style={styles.marker}>
              <View style={styles.badge}>
                <Icon name={icon} size={19} />
              </View>
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.texts, !isLast && styles.spaced]}>
              <Text isStrong>{translate(`legal.privacy.steps.${key}.title`)}</Text>
              <Text color="textSecondary">{translate(`legal.privacy.steps.${key}.text`)}</Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center' },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
  line: { flex: 1, width: 1, backgroundColor: colors.accentBorder },
  texts: { flex: 1, gap: 2, paddingTop: spacing.sm },
  spaced: { paddingBottom: spacing.md },
});
