import { formatCount } from '@frontbench/rules/text';
import { useWindowDimensions, View } from 'react-native';
import styles, { getMarksFieldStyle } from '../../styles/coursework/reviewStyles';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import NumberField from '../forms/NumberField';
import TextField from '../forms/TextField';
import Notice from '../Notice';

/** The marks form: a column when `isStacked`, otherwise two compact rows for a phone's footer. */
export default function GradePanel({ form, submission, isStacked, onReturn }) {
  const { previousComment, maxMarks, nextSubmissionId, remainingCount } = submission;
  const { fontScale } = useWindowDimensions();
  return (
    <>
      {Boolean(previousComment) && (
        <AppText variant="caption" numberOfLines={isStacked ? undefined : 2}>
          {`Returned earlier with: “${previousComment}”`}
        </AppText>
      )}
      <View style={isStacked ? layout.stack : styles.fieldRow}>
        <NumberField
          form={form}
          name="marks"
          label="Marks"
          allowsDecimals
          autoFocus={isStacked}
          trailing={<AppText style={styles.maxMarks}>{`/ ${maxMarks}`}</AppText>}
          style={!isStacked && getMarksFieldStyle(fontScale)}
          inputStyle={!isStacked && styles.footerInput}
          onSubmitEditing={form.submit}
        />
        <TextField
          form={form}
          name="comment"
          label="Comment"
          placeholder="Optional"
          multiline
          style={!isStacked && layout.fill}
          inputStyle={isStacked ? styles.tallComment : styles.footerInput}
        />
      </View>
      {form.submitError && <Notice tone="danger" message={form.submitError.message} />}
      <ButtonRow>
        <Button variant="secondary" label="Return" requiresNetwork onPress={onReturn} />
        <Button
          label={nextSubmissionId ? 'Save and next' : 'Save'}
          requiresNetwork
          isLoading={form.formState.isSubmitting}
          onPress={form.submit}
        />
      </ButtonRow>
      {isStacked && remainingCount > 0 && (
        <AppText
          variant="caption"
          isCentered
        >{`${formatCount(remainingCount, 'other submission')} to grade`}</AppText>
      )}
    </>
  );
}
