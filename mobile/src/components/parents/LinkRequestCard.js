import { View } from 'react-native';
import { useApproveLink } from '../../api/parents';
import { layout } from '../../styles/layout';
import styles from '../../styles/parents/linkStyles';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Button from '../Button';
import Card from '../Card';
import RemoveLinkButton from './RemoveLinkButton';

/** A student's view of a parent who has entered their code. */
export default function LinkRequestCard({ link: { id, parentName, parentPhotoUrl } }) {
  const approveLink = useApproveLink(id);
  return (
    <Card tone="cream">
      <View style={[layout.row, layout.stack]}>
        <Avatar name={parentName} photoUrl={parentPhotoUrl} size={48} />
        <AppText variant="heading" style={layout.fill}>
          Is {parentName} your parent?
        </AppText>
      </View>
      <AppText>They entered your code. Approve only someone you gave it to.</AppText>
      <View style={layout.wrappingRow}>
        <RemoveLinkButton
          linkId={id}
          variant="secondary"
          label="Decline"
          style={styles.action}
          question={{
            title: `Decline ${parentName}?`,
            message: 'They will see nothing about you, and will need a new code to ask again.',
            confirmLabel: 'Decline request',
          }}
        />
        <Button
          label="Approve"
          requiresNetwork
          isLoading={approveLink.isPending}
          style={styles.action}
          onPress={() => approveLink.mutate()}
        />
      </View>
    </Card>
  );
}
