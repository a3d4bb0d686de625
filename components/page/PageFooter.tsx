import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { translate } from '@/locales';
import { UNREADABLE } from '@/services/crypto/envelope';
import type { PageDetails } from '@/services/pages/pageDetails';
import { isStalled } from '@/services/pages/pageState';
import { Button } from '../ui/Button';
import { navigateBack } from '../ui/navigateBack';
import { ChangeDateButton } from './ChangeDateButton';
import { DeletePageButton } from './DeletePageButton';
import { ReprocessButton } from './ReprocessButton';

export function PageFooter({ page }: { page: PageDetails }): ReactNode {
  const runIfEntitled = useEntitlementGuard();
  const isUnreadable = page.transcript === UNREADABLE;
  const isEditable = !isUnreadable && (page.hasTranscript || page.status === 'failed');
  // A stalled page has this action in its notice.
  const isReprocessable = isEditable && page.job === null && !isStalled(page.state);
  const buttonProps = { pageId: page.id, variant: 'plain', style: styles.action } as const;
  return (
    <>
      {isEditable && (
        <Button
          label={translate(`page.actions.${page.unsavedEdit ? 'resumeEdit' : 'editText'}`)}
          icon="create-outline"
          variant={page.unsavedEdit ? 'primary' : 'outline'}
          onPress={() => runIfEntitled(() => router.push(`/page/${page.id}/edit`))}
        />
      )}
      <View style={styles.actions}>
        <ChangeDateButton
          {...buttonProps}
          entryDate={page.isUndated ? null : page.entryDate}
          label={translate('page.actions.changeDate')}
        />
        {isReprocessable && <ReprocessButton {...buttonProps} />}
        <DeletePageButton
          {...buttonProps}
          label={translate('page.actions.delete')}
          onDeleted={navigateBack}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: 0 },
});
