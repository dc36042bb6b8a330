import { getWeekStart, HOUR_MS } from '@frontbench/rules/dates';
import { DAYS_PER_WEEK } from '@frontbench/rules/timetable';
import { useDateFormat } from '../hooks/useDateFormat';
import { client } from './client';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';

// Notifications refresh Home at once; the interval covers changes that only time brings.
const HOME_REFRESH_INTERVAL_MS = 120_000;
const MAX_WEEK_ENTRIES = 100;

export function useHome() {
  return useApiQuery('/home', { refetchInterval: HOME_REFRESH_INTERVAL_MS });
}

function useTimetableWeek(date, options) {
  const params = { date: getWeekStart(date), dayCount: DAYS_PER_WEEK, limit: MAX_WEEK_ENTRIES };
  return usePagedQuery('/timetable', { params, ...options });
}

/** Caches the week of `date`, so that its days open offline. */
export function usePrefetchTimetableWeek(date) {
  useTimetableWeek(date, { staleTime: HOUR_MS });
}

/** Reads the day from its week, unless the week exceeds MAX_WEEK_ENTRIES. */
export function useTimetableDay(date) {
  const { toLocalDate } = useDateFormat();
  const week = useTimetableWeek(date);
  const day = usePagedQuery('/timetable', { params: { date }, enabled: week.hasNextPage });
  if (week.hasNextPage) return day;
  const isOnDate = ({ startAt }) => toLocalDate(startAt) === date;
  return { ...week, data: week.data && { items: week.data.items.filter(isOnDate) } };
}

/** The dates with an entry in the month of `date`, or in its week until the month has loaded. */
export function useBusyDates(date) {
  const { toLocalDate } = useDateFormat();
  const month = useApiQuery('/timetable/dates', { params: { month: date.slice(0, 7) } });
  const weekEntries = useTimetableWeek(date).data?.items ?? [];
  return (
    month.data?.dates ??
    weekEntries.filter(({ cancelledAt }) => !cancelledAt).map(({ startAt }) => toLocalDate(startAt))
  );
}

export function useCalendarFeed() {
  return useApiQuery('/me/calendar-feed');
}

export function useCreateCalendarFeed() {
  return useApiMutation(() => client.post('/me/calendar-feed'));
}

export function useRevokeCalendarFeed() {
  return useApiMutation(() => client.delete('/me/calendar-feed'), {
    successMessage: 'Calendar link turned off',
  });
}
