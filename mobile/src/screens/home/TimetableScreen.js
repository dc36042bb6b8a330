import { formatLongDate } from '@frontbench/rules/dates';
import { dateField } from '@frontbench/rules/fields';
import { joinDetails } from '@frontbench/rules/text';
import { TIMETABLE_LABELS } from '@frontbench/rules/timetable';
import { useTimetableDay } from '../../api/home';
import AppText from '../../components/AppText';
import { describeBatch } from '../../components/batches/describeBatch';
import SessionBadge from '../../components/batches/SessionBadge';
import MonthCalendar from '../../components/home/MonthCalendar';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useDateFormat } from '../../hooks/useDateFormat';
import { resolveNotificationTarget } from '../../navigation/registry';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { useUser } from '../../stores/authStore';

const ENTRY_ICONS = {
  session: 'videocam-outline',
  test: 'timer-outline',
  assignment: 'document-text-outline',
};

function EntryRow({ entry }) {
  const user = useUser();
  const openScreen = useOpenScreen();
  const { formatTime } = useDateFormat();
  const hasBadge = entry.cancelledAt || (entry.status && entry.status !== 'scheduled');
  const openEntry = () => openScreen(...resolveNotificationTarget(entry, user));
  return (
    <ListRow
      icon={ENTRY_ICONS[entry.type]}
      title={entry.title}
      subtitle={joinDetails(
        `${TIMETABLE_LABELS[entry.type]} at ${formatTime(entry.startAt)}`,
        describeBatch(entry, user),
      )}
      trailing={hasBadge && <SessionBadge session={entry} />}
      onPress={user.role === 'parent' ? undefined : openEntry}
    />
  );
}

export default function TimetableScreen({ navigation, route }) {
  const { toLocalDate } = useDateFormat();
  const date = dateField.catch(toLocalDate(new Date())).parse(route.params?.date);
  const entries = useTimetableDay(date);
  return (
    <Screen
      title="Timetable"
      isScrollable={false}
      headerActions={
        <IconButton
          icon="alarm-outline"
          label="Calendar reminders"
          isOnDark
          onPress={() => navigation.navigate('CalendarFeed')}
        />
      }
    >
      <PagedList
        query={entries}
        header={
          <>
            <MonthCalendar
              selectedDate={date}
              onSelectDate={(selectedDate) => navigation.setParams({ date: selectedDate })}
            />
            <AppText variant="heading">{formatLongDate(date, 'UTC')}</AppText>
          </>
        }
        renderItem={(entry) => <EntryRow entry={entry} />}
        emptyState={
          <RowGroup>
            <ListRow
              icon="sunny-outline"
              title="Nothing on this day"
              subtitle="Days with a dot have a class, a test or work due."
            />
          </RowGroup>
        }
      />
    </Screen>
  );
}
