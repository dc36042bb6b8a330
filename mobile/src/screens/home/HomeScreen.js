import BatchRow from '../../components/batches/BatchRow';
import JoinBatchCard from '../../components/batches/JoinBatchCard';
import Button from '../../components/Button';
import ResumeAttemptBar from '../../components/exams/ResumeAttemptBar';
import DueInvoiceCard from '../../components/fees/DueInvoiceCard';
import AnnouncementsSection from '../../components/home/AnnouncementsSection';
import ClassCard from '../../components/home/ClassCard';
import ComingUpSection from '../../components/home/ComingUpSection';
import HomeFrame from '../../components/home/HomeFrame';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import { useUnsubmittedTestId } from '../../stores/attemptStore';

export default function HomeScreen({ navigation }) {
  const testId = useUnsubmittedTestId();
  return (
    <HomeFrame footer={testId && <ResumeAttemptBar testId={testId} />}>
      {({ batches, liveSessions, sessions, assignments, tests, announcements, invoices }) => (
        <>
          {liveSessions.map((session) => (
            <ClassCard key={session.id} session={session} />
          ))}
          {batches.length === 0 ? (
            <JoinBatchCard title="Join a batch" />
          ) : (
            <ComingUpSection sessions={sessions} assignments={assignments} tests={tests} />
          )}
          <AnnouncementsSection announcements={announcements} />
          {invoices.length > 0 && (
            <Section
              title="Fees"
              action={
                <Button
                  variant="text"
                  isCompact
                  label="All fees"
                  onPress={() => navigation.navigate('Fees')}
                />
              }
            >
              <DueInvoiceCard invoice={invoices[0]} />
            </Section>
          )}
          {batches.length > 0 && (
            <Section title="Your batches">
              <RowGroup>
                {batches.map((batch) => (
                  <BatchRow key={batch.id} batch={batch} />
                ))}
              </RowGroup>
            </Section>
          )}
        </>
      )}
    </HomeFrame>
  );
}
