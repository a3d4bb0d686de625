import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '@/constants/theme';
import { IconButton } from '../ui/IconButton';

interface Props {
  previousLabel: string;
  nextLabel: string;
  /** A missing handler disables its button. */
  onPrevious?: () => void;
  onNext?: () => void;
  children: ReactNode;
}

/** A title between a previous and a next button. */
export function Pager({
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label={previousLabel}
        color={onPrevious ? 'accent' : 'textSecondary'}
        isDisabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <View style={styles.title}>{children}</View>
      <IconButton
        icon="chevron-forward"
        label={nextLabel}
        color={onNext ? 'accent' : 'textSecondary'}
        isDisabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligned to the top, the buttons stay under the thumb when a longer title wraps.
  pager: { flexDirection: 'row', alignItems: 'flex-start', marginHorizontal: -14 },
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: 6 },
});
