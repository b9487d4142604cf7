import { createClockFormat } from './clock-format';

it.each([
  ['en', 'en-US', '6:30 PM'],
  ['en', 'en-GB', '18:30'],
  ['de', 'en-US', '18:30'],
  ['en', 'de-DE', '6:30 PM'],
  ['id', 'in-ID', '18.30'],
] as const)(
  'formats 18:30 in language %s on a %s device as %s',
  (language, deviceLocale, expectedText) => {
    const { formatTime } = createClockFormat(language, deviceLocale);

    expect(formatTime({ hour: 18, minute: 30 }).replace(/\s/g, ' ')).toBe(
      expectedText,
    );
  },
);

it.each([
  ['en', ['AM', 'PM']],
  ['ar', ['ص', 'م']],
  ['fr', null],
] as const)('gives language %s the day periods %j', (language, expected) => {
  expect(createClockFormat(language, 'en-US').dayPeriods).toEqual(expected);
});

describe('without formatToParts, which Hermes gets wrong on iOS', () => {
  beforeEach(() => {
    jest
      .spyOn(Intl.DateTimeFormat.prototype, 'formatToParts')
      .mockReturnValue([]);
  });
  afterEach(() => jest.restoreAllMocks());

  it('keeps the periods in a.m. and p.m.', () => {
    const { dayPeriods } = createClockFormat('en', 'en-CA');

    expect(dayPeriods).toEqual(['a.m.', 'p.m.']);
  });

  it.each([
    ['ko', 'ko-KR', '6', '05'],
    ['ar', 'ar-EG', '6', '05'],
    ['fr', 'fr-CA', '18', '05'],
  ] as const)(
    'labels 18:05 in language %s on a %s device as %s and %s',
    (language, deviceLocale, expectedHour, expectedMinute) => {
      const clockFormat = createClockFormat(language, deviceLocale);

      expect(clockFormat.formatHour(18)).toBe(expectedHour);
      expect(clockFormat.formatMinute(5)).toBe(expectedMinute);
    },
  );
});
