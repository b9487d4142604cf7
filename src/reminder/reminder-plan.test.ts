import { createSound } from '../../test/fixtures/catalog';
import { createReminder, listReminderTimes } from './reminder-plan';

const listIsoTimes = (now: string, reminderTime: string, timeZone: string) =>
  listReminderTimes({ nowMs: Date.parse(now), reminderTime, timeZone }).map(
    timeMs => new Date(timeMs).toISOString().replace(':00.000', ''),
  );

it('keeps 09:00 in Europe/Berlin when summer time starts', () => {
  const times = listIsoTimes('2027-03-26T12:00Z', '09:00', 'Europe/Berlin');

  expect(times.slice(0, 2)).toEqual(['2027-03-27T08:00Z', '2027-03-28T07:00Z']);
});

it.each([
  ['a skipped time one hour later', '2027-03-27T12:00Z', '2027-03-28T01:30Z'],
  [
    'a repeated time at its first instant',
    '2027-10-30T12:00Z',
    '2027-10-31T00:30Z',
  ],
])('schedules %s', (_name, now, expectedTime) => {
  expect(listIsoTimes(now, '02:30', 'Europe/Berlin')[0]).toBe(expectedTime);
});

it.each([
  ['today before the time', '2027-01-10T17:59:59Z', '2027-01-10T18:00Z'],
  ['tomorrow at the time', '2027-01-10T18:00:00Z', '2027-01-11T18:00Z'],
])('starts %s', (_name, now, expectedTime) => {
  expect(listIsoTimes(now, '18:00', 'UTC')[0]).toBe(expectedTime);
});

it.each([
  ['Asia/Kathmandu', '2027-01-10T18:15Z'],
  ['Pacific/Kiritimati', '2027-01-11T10:00Z'],
  ['America/Los_Angeles', '2027-01-11T08:00Z'],
])('finds the next midnight in %s', (timeZone, expectedTime) => {
  expect(listIsoTimes('2027-01-10T12:00Z', '00:00', timeZone)[0]).toBe(
    expectedTime,
  );
});

it('covers the next 14 days', () => {
  const times = listIsoTimes('2027-01-10T12:00Z', '18:00', 'UTC');

  expect(times).toHaveLength(14);
  expect(times.at(-1)).toBe('2027-01-23T18:00Z');
});

it('names the sound of the UTC date on which it fires', () => {
  const manifest = {
    version: '1',
    sounds: [createSound('a', 'Sunday'), createSound('b', 'Monday')],
    schedule: [
      { date: '2027-01-10', soundId: 'a' },
      { date: '2027-01-11', soundId: 'b' },
    ],
  };

  expect(
    createReminder(Date.parse('2027-01-10T18:00-08:00'), manifest, 'en'),
  ).toMatchObject({ title: 'Today’s sound: Monday', soundId: 'b' });
});

it('names no sound without a catalog', () => {
  expect(createReminder(0, null, 'en')).toMatchObject({
    title: 'Today’s sound is here',
    soundId: null,
  });
});
