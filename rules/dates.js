export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** In ISO order: index 0 is weekday 1. */
export const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit', hour12: true },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  longDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  numeric: {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  },
};

// Constructing an Intl.DateTimeFormat costs far more than calling it.
const formatterCache = new Map();

function getFormatter(formatName, timeZone) {
  const cacheKey = `${formatName} ${timeZone}`;
  if (!formatterCache.has(cacheKey)) {
    const options = { ...FORMAT_OPTIONS[formatName], timeZone };
    formatterCache.set(cacheKey, new Intl.DateTimeFormat('en-US', options));
  }
  return formatterCache.get(cacheKey);
}

// Splits the formatted string because Hermes on iOS implements formatToParts only in part.
function formatToTokens(time, formatName, timeZone) {
  return getFormatter(formatName, timeZone).format(new Date(time)).match(/\w+/g);
}

/** "7:30 pm" */
export function formatTime(time, timeZone) {
  const [hour, minute, dayPeriod] = formatToTokens(time, 'time', timeZone);
  return `${hour}:${minute} ${dayPeriod?.toLowerCase() ?? ''}`.trim();
}

/** "7 Jan" */
export function formatShortDate(time, timeZone) {
  const [month, day] = formatToTokens(time, 'date', timeZone);
  return `${day} ${month}`;
}

/** "7 Jan 2027" */
export function formatDate(time, timeZone) {
  const [month, day, year] = formatToTokens(time, 'date', timeZone);
  return `${day} ${month} ${year}`;
}

/** "Thursday, 7 January" */
export function formatLongDate(time, timeZone) {
  const [weekday, month, day] = formatToTokens(time, 'longDate', timeZone);
  return `${weekday}, ${day} ${month}`;
}

/** "Thursday" */
export function formatWeekday(time, timeZone) {
  return formatToTokens(time, 'longDate', timeZone)[0];
}

/** "7 Jan 2027, 7:30 pm" */
export function formatDateTime(time, timeZone) {
  return `${formatDate(time, timeZone)}, ${formatTime(time, timeZone)}`;
}

/** The wall-clock time in `timeZone`, as YYYY-MM-DDTHH:mm. */
export function toLocalDateTime(time, timeZone) {
  const [month, day, year, hour, minute] = formatToTokens(time, 'numeric', timeZone);
  return `${year.padStart(4, '0')}-${month}-${day}T${hour}:${minute}`;
}

/** The inverse of toLocalDateTime. The second pass corrects for a UTC offset transition. */
export function fromLocalDateTime(localDateTime, timeZone) {
  const wallClockMs = Date.parse(`${localDateTime}:00Z`);
  const getOffsetMs = (timeMs) => Date.parse(`${toLocalDateTime(timeMs, timeZone)}:00Z`) - timeMs;
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs);
  return new Date(wallClockMs - getOffsetMs(estimateMs));
}

/** The first instant of a YYYY-MM-DD date in `timeZone`. */
export function getDayStart(localDate, timeZone) {
  return fromLocalDateTime(`${localDate}T00:00`, timeZone);
}

/** "2027-01-07 19:30", which spreadsheets read as a time in every locale. */
export function formatSpreadsheetTime(time, timeZone) {
  return toLocalDateTime(time, timeZone).replace('T', ' ');
}

/** The calendar date in `timeZone`, as YYYY-MM-DD. */
export function toLocalDate(time, timeZone) {
  return toLocalDateTime(time, timeZone).slice(0, 10);
}

/** Adds `dayCount` days to a YYYY-MM-DD date. */
export function addDays(localDate, dayCount) {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The last date of the month that is `monthOffset` months after a YYYY-MM-DD date. */
export function getMonthEnd(localDate, monthOffset = 0) {
  const [year, month] = localDate.split('-').map(Number);
  return new Date(Date.UTC(year, month + monthOffset, 0)).toISOString().slice(0, 10);
}

/** The same day `monthCount` months later, or the last day of a shorter month. */
export function addMonths(localDate, monthCount) {
  const monthEnd = getMonthEnd(localDate, monthCount);
  const sameDay = monthEnd.slice(0, 8) + localDate.slice(8);
  return sameDay < monthEnd ? sameDay : monthEnd;
}

/** The ISO weekday of a YYYY-MM-DD date: 1 is Monday, 7 is Sunday. */
export function getIsoWeekday(localDate) {
  return new Date(localDate).getUTCDay() || 7;
}

/** The Monday on or before a YYYY-MM-DD date. */
export function getWeekStart(localDate) {
  return addDays(localDate, 1 - getIsoWeekday(localDate));
}

export function addMilliseconds(time, durationMs) {
  return new Date(new Date(time).getTime() + durationMs);
}

/** "Today", "Tomorrow", "Yesterday", a weekday within the next six days, otherwise a date. */
export function formatDay(time, timeZone, now) {
  const localDate = toLocalDate(time, timeZone);
  const today = toLocalDate(now, timeZone);
  const dayOffset = (Date.parse(localDate) - Date.parse(today)) / DAY_MS;
  if (dayOffset === 0) return 'Today';
  if (dayOffset === 1) return 'Tomorrow';
  if (dayOffset === -1) return 'Yesterday';
  if (dayOffset > 1 && dayOffset < 7) return formatWeekday(time, timeZone);
  const isCurrentYear = localDate.slice(0, 4) === today.slice(0, 4);
  return isCurrentYear ? formatShortDate(time, timeZone) : formatDate(time, timeZone);
}

/** "Today, 7:30 pm" */
export function formatDayAndTime(time, timeZone, now) {
  return `${formatDay(time, timeZone, now)}, ${formatTime(time, timeZone)}`;
}

/** "today, 7:30 pm", to follow a word such as "Due". */
export function formatDayAndTimeInSentence(time, timeZone, now) {
  return formatDayAndTime(time, timeZone, now).replace(/^(Today|Tomorrow|Yesterday)/, (word) =>
    word.toLowerCase(),
  );
}

/** "Just now", "5 min ago", "2 hours ago", then the day. */
export function formatTimeAgo(time, timeZone, now) {
  const elapsedMs = new Date(now) - new Date(time);
  if (elapsedMs < MINUTE_MS) return 'Just now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (elapsedMs < 2 * HOUR_MS) return '1 hour ago';
  if (elapsedMs < DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)} hours ago`;
  return formatDay(time, timeZone, now);
}
