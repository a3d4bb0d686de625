import { I18n, type TranslateOptions } from 'i18n-js';
import { en } from './en';

/** The dotted paths of the strings and plural groups in `Strings`. */
type KeyPaths<Strings> = {
  [Key in keyof Strings & string]: Strings[Key] extends string | { other: string }
    ? Key
    : `${Key}.${KeyPaths<Strings[Key]>}`;
}[keyof Strings & string];

export type TranslationKey = KeyPaths<typeof en>;

const i18n = new I18n({ en });

export function translate(key: TranslationKey, values?: TranslateOptions): string {
  return i18n.t(key, values);
}
