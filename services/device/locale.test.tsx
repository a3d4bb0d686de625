import { getCalendars, getLocales } from 'expo-localization';
import { locale } from './locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

describe('locale', () => {
  it('omits a locale that has no language code', () => {
    getLocales.mockReturnValue(['de', null, 'en'].map((languageCode) => ({ languageCode })));

    expect(locale.getLanguageCodes()).toEqual(['de', 'en']);
  });

  it.each([
    ['Europe/Berlin', 'Europe/Berlin'],
    [null, 'UTC'],
  ])('reports the time zone %s as %s', (timeZone, expected) => {
    getCalendars.mockReturnValue([{ timeZone }]);

    expect(locale.getTimezone()).toBe(expected);
  });
});
