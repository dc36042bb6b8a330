import { publishDoubtSchema } from '@frontbench/rules/doubts';
import { View } from 'react-native';
import { usePublicationDraft, usePublishDoubt } from '../../api/doubts';
import FormScreen from '../../components/forms/FormScreen';
import RecordLoader from '../../components/forms/RecordLoader';
import TextField from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import ChapterField from '../../components/materials/ChapterField';
import Notice from '../../components/Notice';
import PhotoPreview from '../../components/photos/PhotoPreview';
import styles from '../../styles/coursework/doubtStyles';
import { layout } from '../../styles/layout';

const TITLE = 'Publish to material';

function PublishForm({ doubtId, draft, onSaved }) {
  const form = useSchemaForm({
    schema: publishDoubtSchema,
    defaultValues: { title: '', chapter: '', question: draft.question, answer: draft.answer },
    mutation: usePublishDoubt(doubtId),
    onSaved,
  });
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Publish">
      <Notice message="The whole batch will see this, without the student’s name. Check that the photos do not show it." />
      <View style={layout.wrappingRow}>
        {[draft.questionImageUrl, ...draft.answerImageUrls].map((fileUrl, index) => (
          <PhotoPreview
            key={index}
            fileUrl={fileUrl}
            label={`Photo ${index + 1}`}
            isThumbnail
            style={styles.publishedPhoto}
          />
        ))}
      </View>
      <TextField
        form={form}
        name="title"
        label="Title"
        placeholder="Why friction acts up the slope"
      />
      <ChapterField form={form} batchId={draft.batchId} />
      <TextField form={form} name="question" label="Question" multiline />
      <TextField form={form} name="answer" label="Answer" multiline />
    </FormScreen>
  );
}

export default function PublishDoubtScreen({ navigation, route }) {
  const { doubtId } = route.params;
  return (
    <RecordLoader title={TITLE} query={usePublicationDraft(doubtId)}>
      {(draft) => (
        <PublishForm doubtId={doubtId} draft={draft} onSaved={() => navigation.goBack()} />
      )}
    </RecordLoader>
  );
}
