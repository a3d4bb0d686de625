import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '../dependencies';

/** The regions whose English puts the month before the day. */
const MONTH_FIRST_REGIONS: (string | null)[] = ['US', 'CA', 'PH', 'PR'];

export const locale: DeviceLocale = {
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  getRegionalFormat: () => ({
    dateOrder: MONTH_FIRST_REGIONS.includes(getLocales()[0].regionCode) ? 'monthFirst' : 'dayFirst',
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  }),
  getTimezone: () => getCalendars()[0].timeZone ?? 'UTC',
};
