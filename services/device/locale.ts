import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '../dependencies';

export const locale: DeviceLocale = {
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  getTimezone: () => getCalendars()[0].timeZone ?? 'UTC',
};
