import { DELETION_DELAY_DAYS } from '@frontbench/rules/accounts';
import { formatCount } from '@frontbench/rules/text';
import { useInstitute } from '../../api/institute';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Card from '../Card';

function buildSections({ name, paymentRetentionYears }) {
  return {
    'Who holds your data': `${name} runs this app on its own server. There are no ads or trackers, and your data is never sold or used for advertising.`,
    'What is kept':
      'Your name, photo, phone number and e-mail address, and what you do here: attendance, tests, assignments, doubts, messages and fees. Live classes may be recorded, with the voices of students who speak.',
    'Who sees it':
      'Only you and the office see your phone number and e-mail address. Teachers see the work of their own students. Classmates see a student’s name and photo, and group leaderboards show scores. A linked parent sees their child’s scores, attendance, assignments and fees, but never test answers.',
    'What leaves the server':
      'Everything travels encrypted between the app and the server. Codes and e-mails go through the institute’s mail and SMS providers, and online payments through its payment provider. Card details never reach this app.',
    'Your choices': `From Profile you can download your data or ask for it to be deleted. Deletion happens within ${DELETION_DELAY_DAYS} days. Test scores stay without your name, so that other students keep their ranks. Payment records are kept for ${formatCount(paymentRetentionYears, 'year')}, as the law requires.`,
  };
}

export default function PrivacyStatement() {
  return Object.entries(buildSections(useInstitute())).map(([title, text]) => (
    <Card key={title} style={layout.tightStack}>
      <AppText variant="heading" role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText>{text}</AppText>
    </Card>
  ));
}
