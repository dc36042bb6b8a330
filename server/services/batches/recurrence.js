import {
  addDays,
  DAY_MS,
  fromLocalDateTime,
  toLocalDate,
  toLocalDateTime,
} from '@frontbench/rules/dates';
import { MAX_SERIES_DAYS } from '@frontbench/rules/sessions';
import rrule from 'rrule';
import { ValidationError } from '../../errors.js';

/** The start of every session of a weekly series. Each keeps the wall-clock time of `startAt`. */
export function expandWeeklySeries(startAt, { weekdays, untilDate }, timeZone) {
  const [firstDate, clockTime] = toLocalDateTime(startAt, timeZone).split('T');
  if (untilDate > addDays(firstDate, MAX_SERIES_DAYS)) {
    throw new ValidationError('A class can repeat for up to a year.', 'repeat.untilDate');
  }
  const dates = new rrule.RRule({
    freq: rrule.RRule.WEEKLY,
    byweekday: weekdays.map((isoWeekday) => isoWeekday - 1),
    dtstart: new Date(firstDate),
    until: new Date(untilDate),
  }).all();
  if (dates.length === 0) {
    throw new ValidationError('No class falls on or before this date.', 'repeat.untilDate');
  }
  return dates.map((date) =>
    fromLocalDateTime(`${toLocalDate(date, 'UTC')}T${clockTime}`, timeZone),
  );
}

/** Applies to `startAt` the day shift and the new wall-clock time of the move `from` → `to`. */
export function shiftStartTime(startAt, { from, to }, timeZone) {
  const [targetDate, clockTime] = toLocalDateTime(to, timeZone).split('T');
  const dayShift = (Date.parse(targetDate) - Date.parse(toLocalDate(from, timeZone))) / DAY_MS;
  const shiftedDate = addDays(toLocalDate(startAt, timeZone), dayShift);
  return fromLocalDateTime(`${shiftedDate}T${clockTime}`, timeZone);
}
