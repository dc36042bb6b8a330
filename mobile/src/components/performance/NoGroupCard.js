import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Card from '../Card';

/** Takes the place of the group comparison for a student who is in no group. */
export default function NoGroupCard() {
  return (
    <Card style={layout.tightStack}>
      <AppText variant="strong" role="heading" aria-level={2}>
        Group comparison
      </AppText>
      <AppText>Not enough peers yet</AppText>
      <AppText variant="caption">It appears once the teacher has assigned a peer group.</AppText>
    </Card>
  );
}
