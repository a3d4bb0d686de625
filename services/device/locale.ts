import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '../dependencies';

/** The regions whose English puts the month before the day. They also use a 12-hour clock. */
const MONTH_FIRST_REGIONS: (string | null)[] = ['US', 'CA', 'PH', 'PR'];

export const locale: DeviceLocale = {
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  getRegionalFormat() {
    const isMonthFirst = MONTH_FIRST_REGIONS.includes(getLocales()[0].regionCode);
    return {
      dateOrder: isMonthFirst ? 'monthFirst' : 'dayFirst',
      uses24HourClock: getCalendars()[0].uses24hourClock ?? !isMonthFirst,
    };
  },
  getTimezone: () => getCalendars()[0].timeZone ?? 'UTC',
};
