import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { translate } from '@/locales';
import type { Draft } from '@/services/imports/drafts';
import { Button } from '../ui/Button';
import { FadeInView } from '../ui/FadeInView';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DraftThumbnail } from './DraftThumbnail';

interface Props {
  drafts: Draft[];
  isReady: boolean;
  isBusy: boolean;
  onCapture: () => void;
  onOpenLibrary: () => void;
  onReview: () => void;
}

export function CameraControls({
  drafts,
  isReady,
  isBusy,
  onCapture,
  onOpenLibrary,
  onReview,
}: Props): ReactNode {
  const lastDraft = drafts.at(-1);
  return (
    <>
      <Text variant="bodySmall" color="textSecondary" isCentered aria-live="polite">
        {translate(lastDraft ? 'capture.camera.nextHint' : 'capture.camera.hint')}
      </Text>
      <View style={styles.row}>
        <View style={styles.start}>
          {lastDraft ? (
            <FadeInView key={lastDraft.id} offsetY={-spacing.md} aria-hidden>
              <DraftThumbnail draft={lastDraft} />
              <View style={styles.badge}>
                <Text variant="caption" color="background" isStrong isCentered>
                  {drafts.length}
                </Text>
              </View>
            </FadeInView>
          ) : (
            <IconButton
              icon="images-outline"
              label={translate('capture.camera.useLibrary')}
              isDisabled={isBusy}
              onPress={onOpenLibrary}
            />
          )}
        </View>
        <Touchable
          aria-label={translate('capture.camera.shutter')}
          disabled={!isReady || isBusy}
          onPress={onCapture}
          style={styles.shutter}
        >
          <View style={styles.shutterCenter} />
        </Touchable>
        <View style={styles.end}>
          {lastDraft && (
            <Button
              label={translate('capture.camera.review')}
              accessibilityLabel={translate('capture.camera.reviewPages', { count: drafts.length })}
              isCompact
              isDisabled={isBusy}
              onPress={onReview}
            />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: spacing.sm },
  start: { flex: 1, alignItems: 'flex-start' },
  end: { flex: 1, alignItems: 'flex-end' },
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  shutterCenter: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.paper },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    minWidth: 21,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
