import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import type { Draft } from '@/services/imports/drafts';
import { rotateSize, type Size } from '@/utils/crop';

/** Assumed until an image has loaded. */
export const DEFAULT_IMAGE_SIZE: Size = { width: 3, height: 4 };

interface Props {
  draft: Draft;
  /** After the rotation. */
  size: Size;
  /** Receives the proportions of the upright image, before the draft's rotation. */
  onLoad: (imageSize: Size) => void;
  onError?: () => void;
}

/** The whole image of a draft, rotated. It is decoded at the displayed size and never cached. */
export function DraftImage({ draft: { uri, rotation }, size, onLoad, onError }: Props): ReactNode {
  return (
    <View aria-hidden style={[styles.frame, size]}>
      <Image
        source={{ uri }}
        cachePolicy="none"
        contentFit="contain"
        enforceEarlyResizing
        accessibilityLabel=""
        onLoad={({ source }) => onLoad(source)}
        onError={onError}
        style={[
          styles.image,
          rotateSize(size, rotation),
          { transform: [{ rotate: `${rotation}deg` }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  image: { position: 'absolute', backgroundColor: colors.white },
});
