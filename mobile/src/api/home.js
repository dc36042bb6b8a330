import { client } from './client';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';

// Notifications refresh Home at once; the interval covers changes that only time brings.
const HOME_REFRESH_INTERVAL_MS = 120_000;

export function useHome() {
  return useApiQuery('/home', { refetchInterval: HOME_REFRESH_INTERVAL_MS });
}

export function useTimetableDay(date) {
  return usePagedQuery('/timetable', { params: { date } });
}

export function useBusyDates(month) {
  return useApiQuery('/timetable/dates', { params: { month } });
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
