import { parseISO } from 'date-fns/parseISO';

import { getReminderTime } from './schedule';

// The test zone is Europe/London, where clocks change on 28 March and 31 October 2027.
test.each([
  ['within one month', '2027-01-25', '2027-01-11T09:00Z'],
  ['across a leap day', '2028-03-10', '2028-02-25T09:00Z'],
  ['across the start of daylight saving', '2027-04-05', '2027-03-22T09:00Z'],
  ['on the day that daylight saving starts', '2027-04-11', '2027-03-28T09:00+01:00'],
  ['across the end of daylight saving', '2027-11-08', '2027-10-25T09:00+01:00'],
  ['on the day that daylight saving ends', '2027-11-14', '2027-10-31T09:00Z'],
])('a reminder is at 09:00 local time, 14 days before expiry: %s', (_, expiry, expectedTime) => {
  const reminderTime = getReminderTime(parseISO(expiry), 14, parseISO('2027-01-09T15:00'));

  expect(reminderTime).toEqual(new Date(expectedTime));
});

test.each([
  ['2027-01-09T08:59', '2027-01-09T09:00'],
  ['2027-01-09T09:00', '2027-01-10T09:00'],
  ['2027-01-14T23:59', '2027-01-15T09:00'],
])('at %s, a past reminder moves to %s', (now, expectedTime) => {
  expect(getReminderTime(parseISO('2027-01-15'), 14, parseISO(now))).toEqual(
    parseISO(expectedTime),
  );
});

test.each(['2027-01-15T09:00', '2027-02-01T08:00'])(
  'at %s, an item that expires on 15 January gets no reminder',
  (now) => {
    expect(getReminderTime(parseISO('2027-01-15'), 14, parseISO(now))).toBeNull();
  },
);
