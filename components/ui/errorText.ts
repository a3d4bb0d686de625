import { translate } from '@/locales';
import { errors } from '@/locales/en/errors';
import { getErrorCode } from '@/services/errors';

function hasErrorText(errorCode: string): errorCode is keyof typeof errors {
  return Object.hasOwn(errors, errorCode);
}

export function describeErrorCode(errorCode: string): string {
  return translate(`errors.${hasErrorText(errorCode) ? errorCode : 'unknown_error'}`);
}

export function describeError(error: unknown): string {
  return describeErrorCode(getErrorCode(error));
}
