import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LARGE_FONT_SCALE, sizes } from '@/constants/theme';
import { translate } from '@/locales';
import { canSplitDraft, type Draft } from '@/services/imports/drafts';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export type ReviewTool = 'crop' | 'split' | 'arrange';

interface Props {
  draft: Draft;
  draftCount: number;
  onRotate: () => void;
  onOpenTool: (tool: ReviewTool) => void;
}

export function ReviewToolbar({ draft, draftCount, onRotate, onOpenTool }: Props): ReactNode {
  const isPdf = draft.format === 'pdf';
  return (
    <View style={styles.toolbar}>
      <ToolButton
        icon="refresh-outline"
        label={translate('capture.review.rotate')}
        isDisabled={isPdf}
        onPress={onRotate}
      />
      <ToolButton
        icon="crop-outline"
        label={translate('capture.crop.action')}
        isDisabled={isPdf}
        onPress={() => onOpenTool('crop')}
      />
      <ToolButton
        icon="book-outline"
        label={translate('capture.split.action')}
        isDisabled={!canSplitDraft(draft)}
        onPress={() => onOpenTool('split')}
      />
      <ToolButton
        icon="swap-horizontal-outline"
        label={translate('capture.arrange.action')}
        isDisabled={draftCount < 2}
        onPress={() => onOpenTool('arrange')}
      />
    </View>
  );
}

interface ToolButtonProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function ToolButton({ icon, label, isDisabled, onPress }: ToolButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.tool}>
      <Icon name={icon} size={20} />
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap' },
  tool: { flexGrow: 1, minWidth: '25%', minHeight: sizes.button, alignItems: 'center', gap: 2 },
});
