import { toLocalDateTime } from '@frontbench/rules/dates';
import { getGivenName } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useHome, usePrefetchTimetableWeek } from '../../api/home';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNow } from '../../hooks/useNow';
import { useUser } from '../../stores/authStore';
import Screen from '../Screen';
import WeekStrip from './WeekStrip';

function getGreeting(now, timeZone) {
  const clockTime = toLocalDateTime(now, timeZone).slice(-5);
  if (clockTime < '12:00') return 'Good morning';
  return clockTime < '17:00' ? 'Good afternoon' : 'Good evening';
}

/** The greeting and week strip of Home and Today. `children` is a function of GET /home. */
export default function HomeFrame({ footer, children }) {
  const navigation = useNavigation();
  const givenName = getGivenName(useUser().name);
  const home = useHome();
  const now = useNow();
  const { timeZone, formatLongDate, toLocalDate } = useDateFormat();
  const today = toLocalDate(now);
  usePrefetchTimetableWeek(today);
  return (
    <Screen
      overline={formatLongDate(now)}
      title={`${getGreeting(now, timeZone)}, ${givenName}`}
      query={home}
      footer={footer}
      headerContent={
        <WeekStrip
          today={today}
          busyDates={home.data?.busyDates ?? []}
          onSelectDate={(date) => navigation.navigate('Timetable', { date })}
        />
      }
    >
      {children}
    </Screen>
  );
}
