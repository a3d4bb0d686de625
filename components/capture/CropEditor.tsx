import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { translate } from '@/locales';
import type { Draft } from '@/services/imports/drafts';
import { rotateSize, type Crop, type Size } from '@/utils/crop';
import { describeErrorCode } from '../ui/errorText';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { HANDLE_RADIUS } from './CropHandle';
import { CropOverlay } from './CropOverlay';
import { DEFAULT_IMAGE_SIZE, DraftImage } from './DraftImage';
import { FittedFrame } from './FittedFrame';

interface Props {
  draft: Draft;
  onChange: (crop: Crop) => void;
}

/** Key it by `draft.uri`: it keeps the proportions of the first image that it loads. */
export function CropEditor({ draft, onChange }: Props): ReactNode {
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  if (draft.format === 'pdf' || hasFailed) {
    return (
      <View style={[styles.backdrop, styles.placeholder]}>
        <Icon name={hasFailed ? 'alert-circle-outline' : 'document-text-outline'} size={44} />
        <Text isStrong isCentered numberOfLines={2}>
          {draft.name}
        </Text>
        <Text variant="bodySmall" color="textSecondary" isCentered>
          {hasFailed
            ? describeErrorCode('image_unreadable')
            : translate('capture.review.unsplitPdf')}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.backdrop}>
      <FittedFrame
        contentSize={rotateSize(imageSize ?? DEFAULT_IMAGE_SIZE, draft.rotation)}
        padding={spacing.lg}
        renderContent={(size) => (
          <View style={[styles.editor, !imageSize && styles.hidden]}>
            <DraftImage
              draft={draft}
              size={size}
              onLoad={(loadedSize) => setImageSize(imageSize ?? loadedSize)}
              onError={() => setHasFailed(true)}
            />
            {imageSize && <CropOverlay crop={draft.crop} imageSize={size} onChange={onChange} />}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, minHeight: 170, backgroundColor: colors.imageBackdrop },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  editor: { padding: HANDLE_RADIUS },
  hidden: { opacity: 0 },
});
