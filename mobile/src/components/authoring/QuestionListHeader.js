import { markingSchema } from '@frontbench/rules/authoring';
import { formatCount, joinDetails } from '@frontbench/rules/text';
import { useState } from 'react';
import { View } from 'react-native';
import { updateQuestions } from '../../stores/testDraftStore';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Button from '../Button';
import FormDialog from './FormDialog';
import MarksFields from './MarksFields';

export default function QuestionListHeader({ draftKey, questions }) {
  const [isSettingMarks, setIsSettingMarks] = useState(false);
  const totalMarks = questions.reduce((sum, { marks }) => sum + (marks || 0), 0);
  const applyToAll = (marking) =>
    updateQuestions(draftKey, (list) => list.map((question) => ({ ...question, ...marking })));

  return (
    <View style={layout.spreadRow}>
      <View style={layout.shrink}>
        <AppText variant="heading" role="heading" aria-level={2}>
          Questions
        </AppText>
        <AppText variant="caption">
          {questions.length > 0
            ? joinDetails(
                formatCount(questions.length, 'question'),
                formatCount(totalMarks, 'mark'),
              )
            : 'Write them here, or import a sheet or a Moodle file.'}
        </AppText>
      </View>
      {questions.length > 1 && (
        <Button
          variant="text"
          isCompact
          label="Set marks"
          onPress={() => setIsSettingMarks(true)}
        />
      )}
      {isSettingMarks && (
        <FormDialog
          title="Marks for every question"
          schema={markingSchema}
          defaultValues={questions[0]}
          submitLabel="Apply to all"
          onSubmit={applyToAll}
          onDismiss={() => setIsSettingMarks(false)}
        >
          {(form) => <MarksFields form={form} />}
        </FormDialog>
      )}
    </View>
  );
}
