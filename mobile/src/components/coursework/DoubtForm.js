import { MAX_NOTE_LENGTH, newDoubtSchema } from '@frontbench/rules/doubts';
import { joinDetails } from '@frontbench/rules/text';
import { useEffect, useRef, useState } from 'react';
import { useAskDoubt } from '../../api/doubts';
import { resolveLocalUri, uploadFile } from '../../api/files';
import { useDoubtDraftStore } from '../../stores/doubtDraftStore';
import ChoiceField from '../forms/ChoiceField';
import SubmitButton from '../forms/SubmitButton';
import TextField from '../forms/TextField';
import { useSchemaForm } from '../forms/useSchemaForm';
import ProgressBar from '../ProgressBar';
import Screen from '../Screen';
import DoubtPhotoField from './DoubtPhotoField';

const formSchema = newDoubtSchema.pick({ batchId: true, note: true });

function getBatchOptions(batches) {
  const hasRepeatedCourse =
    new Set(batches.map((batch) => batch.courseTitle)).size < batches.length;
  return batches.map(({ id, courseTitle, name }) => ({
    value: id,
    label: joinDetails(courseTitle, hasRepeatedCourse && name),
  }));
}

/** Edits the doubt draft, which persists on the device after every change. */
export default function DoubtForm({ title, batches, onCrop, onSent }) {
  const { batchId, note, croppedPhoto } = useDoubtDraftStore();
  const [uploadProgress, setUploadProgress] = useState(0);
  const lastUploadRef = useRef(null);

  async function uploadPhoto() {
    // The photo's id outlives a restart, so a retry after a lost reply creates no second doubt.
    const clientId = croppedPhoto.id;
    if (lastUploadRef.current?.clientId !== clientId) {
      const localFile = {
        ...croppedPhoto,
        // The file's own name may identify the student, and a published doubt shares the file.
        name: croppedPhoto.name.replace(/^.*\./, 'Question.'),
        uri: await resolveLocalUri(croppedPhoto.storeKey),
      };
      const { url } = await uploadFile(localFile, { onProgress: setUploadProgress });
      lastUploadRef.current = { imageUrl: url, clientId };
    }
    return lastUploadRef.current;
  }

  const defaultBatch = batches.length === 1 ? batches[0] : batches.find(({ id }) => id === batchId);
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { batchId: defaultBatch?.id ?? null, note },
    mutation: useAskDoubt(uploadPhoto),
    onSaved: onSent,
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => useDoubtDraftStore.setState(values),
      }),
    [subscribe],
  );

  const { isSubmitting, submitCount, errors } = form.formState;
  const hasBatchError = Boolean(errors.batchId);
  const scrollRef = useRef(null);
  // Chips take no focus, so nothing else brings their error into view.
  useEffect(() => {
    if (hasBatchError) scrollRef.current?.scrollToEnd();
  }, [hasBatchError, submitCount]);

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      footer={
        <>
          {isSubmitting && <ProgressBar label="Uploading photo" fraction={uploadProgress} />}
          <SubmitButton form={form} label="Submit doubt" isDisabled={!croppedPhoto} />
        </>
      }
    >
      <DoubtPhotoField photo={croppedPhoto} isDisabled={isSubmitting} onCrop={onCrop} />
      <ChoiceField form={form} name="batchId" label="Batch" options={getBatchOptions(batches)} />
      <TextField
        form={form}
        name="note"
        label="Note (optional)"
        placeholder="Where did you get stuck?"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        hint={`${note.length} / ${MAX_NOTE_LENGTH}`}
      />
    </Screen>
  );
}
