import { newMaterialSchema } from '@frontbench/rules/materials';
import { randomUUID } from 'expo-crypto';
import { useMaterial, useSaveMaterial } from '../../api/materials';
import RecordLoader from '../../components/forms/RecordLoader';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import ChapterField from '../../components/materials/ChapterField';
import MaterialFilesField from '../../components/materials/MaterialFilesField';
import { MATERIAL_TYPES } from '../../components/materials/materialTypes';
import NoteEditor from '../../components/materials/NoteEditor';
import { useMaterialUploads } from '../../components/materials/useMaterialUploads';
import { useNoteDraft } from '../../components/materials/useNoteDraft';
import Screen from '../../components/Screen';

function getDefaultValues(type, material = {}) {
  const { id = randomUUID(), title = '', chapter = '', fileUrl = null, body = '' } = material;
  const content = type === 'note' ? { body, pictureUrls: material.pictureUrls ?? [] } : { fileUrl };
  return { id, type, title, chapter, ...content };
}

function MaterialForm({ batchId, type, material, onSaved }) {
  const form = useSchemaForm({
    schema: newMaterialSchema,
    defaultValues: getDefaultValues(type, material),
    mutation: useSaveMaterial({ batchId, materialId: material?.id }),
    onSaved,
  });
  const uploads = useMaterialUploads(form, type, material);
  useDiscardGuard(form.formState.isDirty || !uploads.isComplete, form.isSavedRef);
  const isNote = type === 'note';
  useNoteDraft(form, isNote ? (material?.id ?? batchId) : null);

  const filesField = <MaterialFilesField form={form} type={type} uploads={uploads} />;
  return (
    <Screen
      title={`${material ? 'Edit' : 'New'} ${MATERIAL_TYPES[type].noun}`}
      footer={
        <SubmitButton
          form={form}
          label={material ? 'Save' : 'Share with the batch'}
          isDisabled={!uploads.isComplete}
        />
      }
    >
      {!isNote && filesField}
      <TextField form={form} name="title" label="Title" />
      <ChapterField form={form} batchId={batchId} />
      {isNote && <NoteEditor form={form} />}
      {isNote && filesField}
    </Screen>
  );
}

export default function MaterialFormScreen({ navigation, route }) {
  const { batchId, type, materialId } = route.params ?? {};
  const newType = Object.hasOwn(MATERIAL_TYPES, type) ? type : 'note';
  return (
    <RecordLoader title="Edit material" query={useMaterial(materialId)}>
      {(material) => (
        <MaterialForm
          batchId={material?.batchId ?? batchId}
          type={material?.type ?? newType}
          material={material}
          onSaved={() => navigation.goBack()}
        />
      )}
    </RecordLoader>
  );
}
