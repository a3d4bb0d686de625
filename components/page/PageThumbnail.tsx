import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { usePageImage } from '@/hooks/usePageImage';
import type { ImageOwner } from '@/services/pages/pageImages';
import { Icon } from '../ui/Icon';

const ASPECT_RATIO = 0.77;

interface Props {
  page: ImageOwner;
  width: number;
  /** Marks a page that has not been read yet. */
  isDimmed?: boolean;
}

/** Decorative: the control around it carries the label. */
export function PageThumbnail({ page, width, isDimmed }: Props): ReactNode {
  const { data: uri } = usePageImage(page, 'thumbnail');
  return (
    <View
      aria-hidden
      style={[styles.frame, { width, height: width / ASPECT_RATIO }, isDimmed && styles.dimmed]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          cachePolicy="none"
          contentPosition="top"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="document-text-outline" size={width * 0.4} color="textTertiary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  dimmed: { opacity: 0.4 },
});
