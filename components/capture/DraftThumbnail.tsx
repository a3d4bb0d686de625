import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import type { Draft } from '@/services/imports/drafts';
import { rotateSize, scaleSize, type Size } from '@/utils/crop';
import { Icon } from '../ui/Icon';
import { DEFAULT_IMAGE_SIZE, DraftImage } from './DraftImage';

export const THUMBNAIL_SIZE: Size = { width: 44, height: 56 };

/** Shows the cropped part of a draft, scaled to cover the thumbnail. */
export function DraftThumbnail({ draft }: { draft: Draft }): ReactNode {
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const { left, top, right, bottom } = draft.crop;
  const rotatedSize = rotateSize(imageSize ?? DEFAULT_IMAGE_SIZE, draft.rotation);
  const scale = Math.max(
    THUMBNAIL_SIZE.width / (rotatedSize.width * (right - left)),
    THUMBNAIL_SIZE.height / (rotatedSize.height * (bottom - top)),
  );
  const size = scaleSize(rotatedSize, scale);
  const imageStyle = {
    left: (THUMBNAIL_SIZE.width - size.width * (left + right)) / 2,
    top: (THUMBNAIL_SIZE.height - size.height * (top + bottom)) / 2,
    opacity: imageSize ? 1 : 0,
  };

  return (
    <View style={styles.frame}>
      <Icon name="document-text-outline" size={20} color="textTertiary" />
      {draft.format !== 'pdf' && (
        <View style={[styles.image, imageStyle]}>
          <DraftImage
            draft={draft}
            size={size}
            onLoad={(loadedSize) => setImageSize(imageSize ?? loadedSize)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  image: { position: 'absolute' },
});
