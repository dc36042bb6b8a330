import {
  MAX_STAFF_FILE_BYTES,
  MAX_STAFF_IMAGE_EDGE,
  MEGABYTE,
  PDF_TYPE,
} from '@frontbench/rules/files';
import PictureButton from '../authoring/PictureButton';
import Button from '../Button';
import UploadList from '../files/UploadList';
import { chooseDocuments } from '../files/chooseDocuments';
import FieldFrame from '../forms/FieldFrame';
import { MATERIAL_TYPES } from './materialTypes';

export default function MaterialFilesField({ form, type, uploads }) {
  const { label, noun, icon } = MATERIAL_TYPES[type];
  const buttonLabel = `${uploads.items.length > 0 ? 'Replace' : 'Choose'} ${noun}`;
  const choosePdf = async () => uploads.addFiles(await chooseDocuments({ types: [PDF_TYPE] }));

  if (type === 'note') {
    return (
      <FieldFrame label="Pictures (optional)" hint="They appear below the note.">
        <UploadList uploads={uploads} />
        <PictureButton
          variant="secondary"
          label="Add pictures"
          isDisabled={uploads.remainingCount === 0}
          pickerOptions={{
            onPicked: uploads.addFiles,
            allowsMultiple: true,
            maxCount: uploads.remainingCount,
          }}
        />
      </FieldFrame>
    );
  }
  return (
    <FieldFrame
      label={label}
      hint={`Up to ${MAX_STAFF_FILE_BYTES / MEGABYTE} MB.`}
      errorMessage={form.formState.errors.fileUrl?.message}
    >
      <UploadList uploads={uploads} />
      {type === 'pdf' ? (
        <Button
          variant="secondary"
          icon={icon}
          label={buttonLabel}
          requiresNetwork
          onPress={choosePdf}
        />
      ) : (
        <PictureButton
          variant="secondary"
          label={buttonLabel}
          pickerOptions={{ onPicked: uploads.addFiles, maxEdge: MAX_STAFF_IMAGE_EDGE }}
        />
      )}
    </FieldFrame>
  );
}
