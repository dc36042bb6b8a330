import { useInstitute } from '../../api/institute';
import { Card } from '../../components/Card';
import { DetailList } from '../../components/DetailList';
import { Notice } from '../../components/Notice';

const COLUMN_DESCRIPTIONS = {
  Name: 'The student’s name, in any script.',
  Phone: 'The student’s own number, if they have one.',
  'E-mail': 'The student’s own address, if they have one.',
  Batch: 'Its name, or “Course - Batch”. For two batches, use two rows.',
  'Parent name': 'Needed for a parent who has no account yet.',
  'Parent phone': 'Siblings with the same number share one parent.',
  'Parent e-mail': 'Optional. It needs the parent name on the same row.',
};

export function RosterGuide() {
  const { hasPhoneSignIn } = useInstitute();
  return (
    <Card
      title="The columns"
      subtitle="People who already have an account are matched, so importing twice changes nothing."
    >
      {!hasPhoneSignIn && (
        <Notice>
          SMS is not set up, so students and parents need an e-mail address to sign in.
        </Notice>
      )}
      <div className="roster-guide">
        <DetailList details={COLUMN_DESCRIPTIONS} />
      </div>
    </Card>
  );
}
