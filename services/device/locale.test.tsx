import { getCalendars, getLocales } from 'expo-localization';
import { locale } from './locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

describe('locale', () => {
  it('omits a locale that has no language code', () => {
    getLocales.mockReturnValue(['de', null, 'en'].map((languageCode) => ({ languageCode })));

    expect(locale.getLanguageCodes()).toEqual(['de', 'en']);
  });

  it.each([
    ['US', 'monthFirst'],
    ['GB', 'dayFirst'],
    [null, 'dayFirst'],
  ])('reports the date order of the region %s as %s', (regionCode, expected) => {
    getLocales.mockReturnValue([{ regionCode }]);
    getCalendars.mockReturnValue([{}]);

    expect(locale.getRegionalFormat().dateOrder).toBe(expected);
  });

  it('takes the clock format from the system setting, not from the region', () => {
    getLocales.mockReturnValue([{ regionCode: 'DE' }]);
    getCalendars.mockReturnValue([{ uses24hourClock: false }]);

    expect(locale.getRegionalFormat().uses24HourClock).toBe(false);
  });

  it.each([
    ['Europe/Berlin', 'Europe/Berlin'],
    [null, 'UTC'],
  ])('reports the time zone %s as %s', (timeZone, expected) => {
    getCalendars.mockReturnValue([{ timeZone }]);

    expect(locale.getTimezone()).toBe(expected);
  });
});
