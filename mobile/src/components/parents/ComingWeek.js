import { joinDetails } from '@frontbench/rules/text';
import { useState } from 'react';
import { useDateFormat } from '../../hooks/useDateFormat';
import Button from '../Button';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import Section from '../Section';

const COLLAPSED_EVENT_COUNT = 5;
const EVENT_TYPES = {
  session: { icon: 'videocam-outline', label: 'Class' },
  test: { icon: 'timer-outline', label: 'Test' },
};

function EventRow({ event: { type, title, startAt, closesAt } }) {
  const { formatDayAndTime, formatDayAndTimeInSentence } = useDateFormat();
  const { icon, label } = EVENT_TYPES[type];
  const isOpenTest = type === 'test' && new Date(startAt) < new Date();
  const timing = isOpenTest
    ? `Closes ${formatDayAndTimeInSentence(closesAt)}`
    : formatDayAndTime(startAt);
  return <ListRow icon={icon} title={title} subtitle={joinDetails(label, timing)} />;
}

export default function ComingWeek({ events }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_EVENT_COUNT);
  return (
    <Section title="The coming week">
      <RowGroup>
        {events.length === 0 && <ListRow icon="calendar-outline" title="No classes or tests" />}
        {visibleEvents.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </RowGroup>
      {visibleEvents.length < events.length && (
        <Button variant="text" label="Show the whole week" onPress={() => setIsExpanded(true)} />
      )}
    </Section>
  );
}
