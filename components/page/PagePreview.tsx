import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { usePageImage } from '@/hooks/usePageImage';
import { translate } from '@/locales';
import type { ImageOwner } from '@/services/pages/pageImages';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { ImagePlaceholder } from './ImagePlaceholder';

/** Of the window's height, so that a small phone also shows the first lines of the text. */
const PREVIEW_HEIGHT_RATIO = 0.275;

export function usePreviewHeight(): number {
  return Math.round(useWindowDimensions().height * PREVIEW_HEIGHT_RATIO);
}

/** The top of the page's image, which opens the whole image. */
export function PagePreview({ page }: { page: ImageOwner }): ReactNode {
  const query = usePageImage(page, 'image');
  const frameStyle = [styles.frame, { minHeight: usePreviewHeight() }];
  if (!query.data) {
    return (
      <View style={frameStyle}>
        <ImagePlaceholder query={query} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={translate('page.image.enlarge')}
      onPress={() => router.push(`/page/${page.id}/image`)}
      style={frameStyle}
    >
      <Image
        source={{ uri: query.data }}
        cachePolicy="none"
        contentPosition="top"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.badge}>
        <Icon name="expand-outline" size={18} color="white" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.lg, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    right: 10,
    bottom: 10,
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});
