import fc from 'fast-check';
import {
  addMonths,
  formatDayAndTime,
  formatTimeAgo,
  fromLocalDateTime,
  toLocalDateTime,
} from '../dates.js';

const TIME_ZONE = 'Asia/Kolkata';
const NOW = new Date('2027-01-07T12:00:00Z');

test('a wall-clock time survives conversion to an instant and back, in any zone', () => {
  const instants = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });
  const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(instants, timeZones, (instant, timeZone) => {
      const localDateTime = toLocalDateTime(instant, timeZone);
      expect(toLocalDateTime(fromLocalDateTime(localDateTime, timeZone), timeZone)).toBe(
        localDateTime,
      );
    }),
  );
});

test.each([
  ['2027-01-07T14:00:00Z', 'Today, 7:30 pm'],
  ['2027-01-07T18:30:00Z', 'Tomorrow, 12:00 am'],
  ['2027-01-06T04:30:00Z', 'Yesterday, 10:00 am'],
  ['2027-01-10T04:30:00Z', 'Sunday, 10:00 am'],
  ['2027-01-14T04:30:00Z', '14 Jan, 10:00 am'],
  ['2026-12-20T04:30:00Z', '20 Dec 2026, 10:00 am'],
])('formatDayAndTime(%s) is "%s"', (time, expected) => {
  expect(formatDayAndTime(time, TIME_ZONE, NOW)).toBe(expected);
});

test.each([
  ['2027-01-07T11:59:30Z', 'Just now'],
  ['2027-01-07T11:15:00Z', '45 min ago'],
  ['2027-01-07T09:30:00Z', '2 hours ago'],
  ['2027-01-06T09:30:00Z', 'Yesterday'],
])('formatTimeAgo(%s) is "%s"', (time, expected) => {
  expect(formatTimeAgo(time, TIME_ZONE, NOW)).toBe(expected);
});

test('addMonths crosses the end of a year', () => {
  expect(addMonths('2026-12-01', 1)).toBe('2027-01-01');
});

test('subtracting months undoes adding them', () => {
  fc.assert(
    fc.property(fc.integer({ min: -240, max: 240 }), (monthCount) => {
      expect(addMonths(addMonths('2027-01-01', monthCount), -monthCount)).toBe('2027-01-01');
    }),
  );
});
