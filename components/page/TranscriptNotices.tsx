import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { translate } from '@/locales';
import { UNREADABLE } from '@/services/crypto/envelope';
import type { Page } from '@/services/pages/pageViews';
import { isHardToRead } from '@/utils/words';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function TranscriptNotices({ page: { id, state, transcript } }: { page: Page }): ReactNode {
  if (transcript === null) return null;
  if (transcript === UNREADABLE) {
    return (
      <Notice
        icon="lock-closed-outline"
        title={translate('page.unreadable.title')}
        message={translate('page.unreadable.message')}
      />
    );
  }
  return (
    <>
      {transcript.conflictingTexts.length > 0 && (
        <Notice
          icon="documents-outline"
          title={translate('page.versions.noticeTitle')}
          message={translate('page.versions.noticeMessage')}
        >
          <Button
            label={translate('page.versions.compare')}
            variant="outline"
            isCompact
            onPress={() => router.push(`/page/${id}/versions`)}
          />
        </Notice>
      )}
      {transcript.text.trim() === '' && state === 'done' && (
        <Notice
          icon="document-outline"
          title={translate('page.blank.title')}
          message={translate('page.blank.message')}
        />
      )}
      {isHardToRead(transcript.text, transcript.lowConfidenceSpans) && (
        <Notice
          icon="eye-outline"
          title={translate('page.hardToRead.title')}
          message={translate('page.hardToRead.message')}
        />
      )}
    </>
  );
}
