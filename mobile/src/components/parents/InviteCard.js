import { View } from 'react-native';
import { resolveServerUrl } from '../../api/client';
import { useInstitute } from '../../api/institute';
import { shareText } from '../../device/shareText';
import { useDateFormat } from '../../hooks/useDateFormat';
import { layout } from '../../styles/layout';
import styles from '../../styles/parents/linkStyles';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import { showSuccessToast } from '../toasts';
import RemoveLinkButton from './RemoveLinkButton';

/** A student's invite code that no parent has entered yet. */
export default function InviteCard({ link: { id, inviteCode, inviteExpiresAt } }) {
  const institute = useInstitute();
  const { formatDateTime } = useDateFormat();

  async function shareInvite() {
    const url = resolveServerUrl(`/app/link-child?inviteCode=${inviteCode}`);
    const { wasCopied } = await shareText(
      `Follow my progress at ${institute.name}. Sign in as a parent and enter the code ${inviteCode}: ${url}`,
    );
    if (wasCopied) showSuccessToast('Invite copied. Paste it in a message.');
  }

  return (
    <Card tone="cream">
      <View>
        <AppText variant="caption">Give this code to one parent</AppText>
        <AppText variant="display" selectable maxFontSizeMultiplier={1.3} style={styles.inviteCode}>
          {inviteCode}
        </AppText>
        <AppText variant="caption">Works once, until {formatDateTime(inviteExpiresAt)}</AppText>
      </View>
      <View style={layout.wrappingRow}>
        <Button
          icon="share-social-outline"
          label="Share"
          style={styles.action}
          onPress={shareInvite}
        />
        <RemoveLinkButton
          linkId={id}
          label="Cancel code"
          question={{
            title: 'Cancel this code?',
            message: `${inviteCode} will stop working.`,
            confirmLabel: 'Yes, cancel it',
          }}
        />
      </View>
    </Card>
  );
}
