import { getCalendars, getLocales } from 'expo-localization';

import { getDeviceRegion } from './device-region';

// The package exports these two native functions unchanged.
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

const US_LOCALE = {
  languageTag: 'en-US',
  languageCode: 'en',
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
  digitGroupingSeparator: ',',
};

function getRegionFor({ locale = {}, calendar = {} }) {
  getLocales.mockReturnValue([{ ...US_LOCALE, ...locale }]);
  getCalendars.mockReturnValue([{ uses24hourClock: false, firstWeekday: 1, ...calendar }]);
  return getDeviceRegion();
}

test.each([
  ['Sunday', 1, 7],
  ['Monday', 2, 1],
  ['Saturday', 7, 6],
])(
  '%s is the native weekday %i and the ISO weekday %i',
  (_dayName, firstWeekday, expectedWeekStart) => {
    expect(getRegionFor({ calendar: { firstWeekday } }).weekStart).toBe(expectedWeekStart);
  },
);

test("the region setting overrides the language's region", () => {
  const region = getRegionFor({ locale: { regionCode: 'DE', currencyCode: 'EUR' } });

  expect(region).toMatchObject({ locale: 'en-DE', currency: 'EUR', isDayFirst: true });
});

test("the device's number format overrides the locale's", () => {
  const region = getRegionFor({ locale: { decimalSeparator: ',', digitGroupingSeparator: ' ' } });

  expect(region).toMatchObject({ decimalSeparator: ',', groupingSeparator: ' ' });
});

test("the device's 24-hour setting overrides the locale's", () => {
  expect(getRegionFor({ calendar: { uses24hourClock: true } }).uses24HourClock).toBe(true);
});

test('null values are derived from the language tag', () => {
  const region = getRegionFor({
    locale: {
      languageTag: 'de',
      languageCode: 'de',
      regionCode: null,
      currencyCode: null,
      decimalSeparator: null,
      digitGroupingSeparator: null,
    },
    calendar: { uses24hourClock: null, firstWeekday: null },
  });

  expect(region).toMatchObject({
    locale: 'de',
    decimalSeparator: ',',
    uses24HourClock: true,
    weekStart: 1,
  });
});

test('a regionCode that is not a BCP 47 region is ignored', () => {
  expect(getRegionFor({ locale: { regionCode: 'EEA' } }).locale).toBe('en-US');
});
