import { claimInviteSchema, INVITE_CODE_LENGTH } from '@frontbench/rules/parents';
import { View } from 'react-native';
import { useClaimInvite } from '../../api/parents';
import { layout } from '../../styles/layout';
import styles from '../../styles/parents/linkStyles';
import AppText from '../AppText';
import Card from '../Card';
import SubmitButton from '../forms/SubmitButton';
import TextField from '../forms/TextField';
import { useSchemaForm } from '../forms/useSchemaForm';

const STEPS = [
  'On their phone, your child opens Profile, then Linked parents, and taps Invite a parent.',
  `You enter that ${INVITE_CODE_LENGTH}-character code here.`,
  'Your child taps Approve.',
];

export default function LinkChildCard({ inviteCode = '', onClaimed }) {
  const form = useSchemaForm({
    schema: claimInviteSchema,
    defaultValues: { inviteCode },
    mutation: useClaimInvite(),
    onSaved: onClaimed,
  });
  return (
    <Card tone="cream">
      <AppText variant="title">Link to your child</AppText>
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.stepNumber}>
            <AppText variant="label" allowFontScaling={false}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={layout.fill}>{step}</AppText>
        </View>
      ))}
      <TextField
        form={form}
        name="inviteCode"
        label="Invite code"
        hint="If your child has no phone, the office can link you."
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Send request" />
    </Card>
  );
}
