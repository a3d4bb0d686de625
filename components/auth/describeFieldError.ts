import { translate, type TranslationKey } from '@/locales';
import { getErrorCode } from '@/services/errors';
import { describeError } from '../ui/errorText';

/** Describes `invalid_request` with the field's own text, `invalidValueKey`. */
export function describeFieldError(
  error: Error | null,
  invalidValueKey: TranslationKey,
): string | null {
  if (!error) return null;
  return getErrorCode(error) === 'invalid_request'
    ? translate(invalidValueKey)
    : describeError(error);
}
