import { domainToASCII, domainToUnicode } from 'node:url';
import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;
const MAX_INPUT_LENGTH = 512;

// No quotes, brackets, commas or whitespace, so an address names one mailbox in any mail header.
// No `%`, `!` or `?`: some SMTP servers read them as routing or as an encoded other address.
const ATOM = String.raw`[\p{L}\p{M}\p{N}#$&'*+/=^_{|}~-]+`;
const LABEL = String.raw`[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*`;
const EMAIL_PATTERN = new RegExp(
  String.raw`^${ATOM}(\.${ATOM})*@(${LABEL}\.)+(?=\p{L})${LABEL}$`,
  'u',
);

/** Undoes what keyboards and clipboards add: padding, invisible marks and curly apostrophes. */
function normalizeTypedEmail(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/[‘’]/g, "'")
    .normalize('NFKC')
    .trim()
    .toLowerCase();
}

/** Gives the Punycode and Unicode spellings of a domain one form; an invalid one becomes empty. */
function normalizeDomain(email: string): string {
  return email.replace(/[^@]+$/, (domain) => domainToUnicode(domainToASCII(domain)));
}

const normalizedEmailSchema = z
  .string()
  .max(MAX_EMAIL_LENGTH)
  .regex(EMAIL_PATTERN, 'expected one e-mail address, such as name@example.com');

/** Normalizes the address, so that one mailbox has one account and one cooldown. */
export const emailSchema = z
  .string()
  .max(MAX_INPUT_LENGTH)
  .transform(normalizeTypedEmail)
  .pipe(normalizedEmailSchema)
  .transform(normalizeDomain)
  .pipe(normalizedEmailSchema);

export const tokenCredentialSchema = z.object({ token: z.string().max(MAX_INPUT_LENGTH) });

export const codeCredentialSchema = z.object({
  email: emailSchema,
  code: z.string().max(MAX_INPUT_LENGTH).describe('Case, whitespace and hyphens are ignored'),
});
