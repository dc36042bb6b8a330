import { formatDate } from '@frontbench/rules/dates';
import { useInstitute } from '../api/institute';

/** Shows `time` in the institute's time zone. `format` is a formatter from rules/dates. */
export function LocalTime({ time, format = formatDate }) {
  const { timeZone } = useInstitute();
  return <time dateTime={time}>{format(time, timeZone, new Date())}</time>;
}
