import type { ReactNode } from 'react';
import { translate } from '@/locales';
import type { Rejection } from '@/services/imports/draftBatch';
import { Button } from '../ui/Button';
import { describeErrorCode } from '../ui/errorText';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const MAX_LISTED_NAME_COUNT = 8;

interface Props {
  rejections: Rejection[];
  savedCount: number;
  /** The pages that are still in review. */
  remainingCount: number;
  onClose: () => void;
}

/** Lists the rejected files by cause. It is open while there are any. */
export function RejectionSheet({
  rejections,
  savedCount,
  remainingCount,
  onClose,
}: Props): ReactNode {
  const errorCodes = [...new Set(rejections.map(({ errorCode }) => errorCode))];
  const summary = [
    savedCount > 0 && translate('capture.result.saved', { count: savedCount }),
    remainingCount > 0 && translate('capture.result.remaining', { count: remainingCount }),
  ].filter(Boolean);
  return (
    <Sheet
      isOpen={rejections.length > 0}
      title={translate('capture.result.title', { count: rejections.length })}
      onClose={onClose}
    >
      {summary.length > 0 && <Text color="textSecondary">{summary.join(' ')}</Text>}
      {errorCodes.map((code) => (
        <Notice
          key={code}
          tone={code === 'duplicate_page' ? 'accent' : 'danger'}
          title={describeErrorCode(code)}
          message={listNames(rejections.filter(({ errorCode }) => errorCode === code))}
        />
      ))}
      <Button label={translate('common.continue')} onPress={onClose} />
    </Sheet>
  );
}

function listNames(rejections: Rejection[]): string {
  const lines = rejections.slice(0, MAX_LISTED_NAME_COUNT).map(getDisplayName);
  const omittedCount = rejections.length - lines.length;
  if (omittedCount > 0) lines.push(translate('capture.result.more', { count: omittedCount }));
  return lines.join('\n');
}

function getDisplayName({ name, pdfPageIndex }: Rejection): string {
  if (name === null) return translate('capture.result.photo');
  if (pdfPageIndex === null) return name;
  return translate('capture.result.pdfPage', { name, number: pdfPageIndex + 1 });
}
