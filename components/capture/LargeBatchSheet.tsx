import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** From this many pages, a batch is more likely a notebook than the writing of one day. */
export const LARGE_BATCH_PAGE_COUNT = 10;

interface Props {
  pageCount: number;
  onAnswer: (usesWrittenDates: boolean) => void;
  onClose: () => void;
}

/** Asks before a large batch is dated today, since its pages can then only be moved one by one. */
export function LargeBatchSheet({ pageCount, onAnswer, onClose }: Props): ReactNode {
  return (
    <Sheet
      isOpen
      title={translate('capture.largeBatch.title', { count: pageCount })}
      onClose={onClose}
    >
      <Text color="textSecondary">{translate('capture.largeBatch.message')}</Text>
      <View style={styles.buttons}>
        <Button label={translate('capture.date.useWrittenDates')} onPress={() => onAnswer(true)} />
        <Button
          label={translate('capture.largeBatch.keepToday')}
          variant="outline"
          onPress={() => onAnswer(false)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
