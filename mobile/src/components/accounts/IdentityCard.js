import { ROLE_LABELS } from '@frontbench/rules/roles';
import { joinDetails } from '@frontbench/rules/text';
import { View } from 'react-native';
import { useInstitute } from '../../api/institute';
import styles from '../../styles/accounts/profileStyles';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Card from '../Card';
import IconButton from '../IconButton';
import { useHasLargeText } from '../useHasLargeText';

export default function IdentityCard({ user, onEdit }) {
  const institute = useInstitute();
  const hasLargeText = useHasLargeText();
  const nameAndRole = (
    <>
      <AppText variant="title">{user.name}</AppText>
      <AppText variant="caption">{joinDetails(ROLE_LABELS[user.role], institute.name)}</AppText>
    </>
  );
  return (
    <Card tone="cream">
      <View style={styles.identityRow}>
        <Avatar name={user.name} photoUrl={user.photoUrl} size={60} />
        <View style={layout.fill}>{!hasLargeText && nameAndRole}</View>
        <IconButton icon="create-outline" label="Edit name and photo" onPress={onEdit} />
      </View>
      {hasLargeText && <View>{nameAndRole}</View>}
    </Card>
  );
}
