import * as dates from '@frontbench/rules/dates';
import { useMemo } from 'react';
import { useInstitute } from '../api/institute';

/** The formatters of rules/dates, bound to the institute's time zone and the current time. */
export function useDateFormat() {
  const { timeZone } = useInstitute();
  return useMemo(() => {
    const bindFormatter = (format) => (time) => format(time, timeZone, new Date());
    return {
      timeZone,
      formatTime: bindFormatter(dates.formatTime),
      formatShortDate: bindFormatter(dates.formatShortDate),
      formatDate: bindFormatter(dates.formatDate),
      formatLongDate: bindFormatter(dates.formatLongDate),
      formatDateTime: bindFormatter(dates.formatDateTime),
      formatDay: bindFormatter(dates.formatDay),
      formatDayAndTime: bindFormatter(dates.formatDayAndTime),
      formatDayAndTimeInSentence: bindFormatter(dates.formatDayAndTimeInSentence),
      formatTimeAgo: bindFormatter(dates.formatTimeAgo),
      toLocalDate: bindFormatter(dates.toLocalDate),
    };
  }, [timeZone]);
}
