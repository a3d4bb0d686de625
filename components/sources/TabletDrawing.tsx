import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii } from '@/constants/theme';
import { translate } from '@/locales';
import { Text } from '../ui/Text';

/** A decorative e-ink tablet with its pen. */
export function TabletDrawing({ isDimmed }: { isDimmed?: boolean }): ReactNode {
  return (
    <View aria-hidden style={styles.drawing}>
      <View style={styles.tablet}>
        <View style={[styles.display, isDimmed && styles.dimmed]}>
          <Text allowFontScaling={false} style={styles.handwriting}>
            {translate('sources.drawing')}
          </Text>
        </View>
      </View>
      <View style={styles.pen} />
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: 2,
    transform: [{ rotate: '-4deg' }],
  },
  tablet: {
    width: 96,
    height: 124,
    padding: 6,
    paddingBottom: 14,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 0 56px ${colors.accentHighlight}`,
  },
  display: {
    flex: 1,
    padding: 7,
    borderRadius: radii.sm,
    backgroundColor: colors.paper,
    overflow: 'hidden',
  },
  dimmed: { backgroundColor: colors.textSecondary },
  handwriting: { fontFamily: fonts.handwriting, fontSize: 14, lineHeight: 17, color: colors.ink },
  pen: {
    width: 5,
    height: 78,
    marginTop: 16,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
