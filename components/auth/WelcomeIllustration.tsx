import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, fonts, radii } from '@/constants/theme';
import { translate } from '@/locales';

const CANVAS = { width: 300, height: 366 };
const PAPER = { width: 156, height: 204, padding: 12 };
const LINE_HEIGHT = 15.5;
const RULED_LINE_COUNT = 12;
/** Below this scale the illustration is hidden, as it is behind a small phone's keyboard. */
const MIN_SCALE = 0.35;

/** A handwritten page above its reflection. Shrinks to the height that its siblings leave. */
export function WelcomeIllustration(): ReactNode {
  const [scale, setScale] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.height / CANVAS.height)}
      style={styles.frame}
    >
      {scale >= MIN_SCALE && (
        <View style={[styles.canvas, { transform: [{ scale }] }]}>
          <View style={styles.glow} />
          <PaperSheet style={styles.backSheet} />
          <PaperSheet style={styles.frontSheet} />
          <LinearGradient
            colors={[colors.accentTransparent, colors.accent, colors.accentTransparent]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={styles.mirrorEdge}
          />
          <LinearGradient
            colors={[colors.paper, colors.paperTransparent]}
            style={styles.reflection}
          />
        </View>
      )}
    </View>
  );
}

function PaperSheet({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View style={[styles.sheet, style]}>
      {Array.from({ length: RULED_LINE_COUNT }, (_, index) => (
        <View key={index} style={styles.ruledLine} />
      ))}
      <Text allowFontScaling={false} style={styles.handwriting}>
        {translate('auth.welcome.sampleEntry')}
      </Text>
    </View>
  );
}

const paperBounds = {
  position: 'absolute',
  top: 52,
  left: 79,
  width: PAPER.width,
  height: PAPER.height,
  borderRadius: radii.sm,
} as const;

const styles = StyleSheet.create({
  frame: { flex: 1, maxHeight: CANVAS.height, alignItems: 'center', justifyContent: 'center' },
  canvas: { ...CANVAS, position: 'absolute' },
  glow: {
    ...paperBounds,
    transform: [{ scale: 0.9 }],
    boxShadow: `0 0 64px 14px ${colors.accentBorder}`,
  },
  sheet: { ...paperBounds, paddingTop: PAPER.padding - 1, backgroundColor: colors.paper },
  backSheet: {
    left: 57,
    top: 56,
    opacity: 0.38,
    transform: [{ rotate: '-9deg' }, { scale: 0.96 }],
  },
  frontSheet: { transform: [{ rotate: '3deg' }] },
  ruledLine: {
    height: LINE_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: colors.paperLine,
    opacity: 0.7,
  },
  handwriting: {
    position: 'absolute',
    top: PAPER.padding + 1,
    left: PAPER.padding,
    right: 6,
    color: colors.ink,
    fontFamily: fonts.handwriting,
    fontSize: 11.5,
    lineHeight: LINE_HEIGHT,
  },
  mirrorEdge: { position: 'absolute', top: 270, width: CANVAS.width, height: 1 },
  reflection: {
    ...paperBounds,
    top: 284,
    left: 76,
    height: 82,
    opacity: 0.26,
    transform: [{ rotate: '-3deg' }],
  },
});
