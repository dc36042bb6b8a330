import { canStartSession } from '@frontbench/rules/sessions';
import { formatCount, joinDetails } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import AnnouncementsSection from '../../components/home/AnnouncementsSection';
import ClassCard from '../../components/home/ClassCard';
import ComingUpSection from '../../components/home/ComingUpSection';
import HomeFrame from '../../components/home/HomeFrame';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import { useNow } from '../../hooks/useNow';

function FirstBatchCard() {
  const navigation = useNavigation();
  return (
    <Card tone="cream">
      <AppText variant="title">Set up your first batch</AppText>
      <AppText>Create a batch, share its code with your students, then add a class.</AppText>
      <Button label="New batch" requiresNetwork onPress={() => navigation.navigate('BatchForm')} />
    </Card>
  );
}

function PendingWorkSection({ openDoubtCount, assignmentsToGrade }) {
  const navigation = useNavigation();
  return (
    <Section title="Waiting for you">
      <RowGroup>
        <ListRow
          icon="help-circle-outline"
          title={openDoubtCount > 0 ? formatCount(openDoubtCount, 'open doubt') : 'No open doubts'}
          onPress={() => navigation.navigate('Doubts')}
        />
        {assignmentsToGrade.map(({ id, title, courseTitle, batchName, ungradedCount }) => (
          <ListRow
            key={id}
            icon="document-text-outline"
            title={title}
            subtitle={joinDetails(courseTitle, batchName)}
            trailing={<Badge tone="warning" label={`${ungradedCount} to grade`} />}
            onPress={() => navigation.navigate('Grading', { assignmentId: id })}
          />
        ))}
        {assignmentsToGrade.length === 0 && (
          <ListRow icon="checkmark-done-outline" title="Nothing to grade" />
        )}
      </RowGroup>
    </Section>
  );
}

export default function TodayScreen() {
  const now = useNow();
  const isStartable = (session) => canStartSession(session, now);
  return (
    <HomeFrame>
      {({ batches, liveSessions, sessions, announcements, openDoubtCount, assignmentsToGrade }) => (
        <>
          {[...liveSessions, ...sessions.filter(isStartable)].map((session) => (
            <ClassCard key={session.id} session={session} />
          ))}
          {batches.length === 0 ? (
            <FirstBatchCard />
          ) : (
            <>
              <PendingWorkSection
                openDoubtCount={openDoubtCount}
                assignmentsToGrade={assignmentsToGrade}
              />
              <ComingUpSection sessions={sessions.filter((session) => !isStartable(session))} />
            </>
          )}
          <AnnouncementsSection announcements={announcements} />
        </>
      )}
    </HomeFrame>
  );
}
