import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { FittedFrame } from './FittedFrame';

/** iOS crops a photo to the preview and Android does not; at the sensor's ratio both match it. */
const SENSOR_PROPORTIONS = { width: 3, height: 4 };
const CORNER_STYLES = [
  { top: spacing.md, left: spacing.md },
  { top: spacing.md, right: spacing.md, transform: [{ rotate: '90deg' }] },
  { bottom: spacing.md, right: spacing.md, transform: [{ rotate: '180deg' }] },
  { bottom: spacing.md, left: spacing.md, transform: [{ rotate: '270deg' }] },
];

/** Frames the camera preview in `children`, and draws the page guide over it. */
export function Viewfinder({ children }: { children: ReactNode }): ReactNode {
  return (
    <FittedFrame
      contentSize={SENSOR_PROPORTIONS}
      padding={spacing.sm}
      renderContent={(size) => (
        <View aria-hidden style={[styles.preview, size]}>
          {children}
          {CORNER_STYLES.map((cornerStyle, index) => (
            <View key={index} style={[styles.corner, cornerStyle]} />
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.xl, backgroundColor: colors.imageBackdrop, overflow: 'hidden' },
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: radii.md,
    borderColor: colors.accent,
  },
});
