import {
  MAX_STAFF_FILE_BYTES,
  MAX_STAFF_IMAGE_EDGE,
  MEGABYTE,
  PDF_TYPE,
} from '@frontbench/rules/files';
import { getMaterialFileLimits, MAX_NOTE_PICTURES } from '@frontbench/rules/materials';
import { useEffect, useEffectEvent } from 'react';
import { pickDocuments } from '../../device/documentPicker';
import PictureButton from '../authoring/PictureButton';
import UploadList from '../files/UploadList';
import Button from '../Button';
import { useUploads } from '../files/useUploads';
import FieldFrame from '../forms/FieldFrame';
import { MATERIAL_TYPES } from './materialTypes';

const deriveTitle = (fileName) => fileName.replace(/\.\w+$/, '').replace(/_+/g, ' ');

/** The uploads behind a form's `pictureUrls` (for a note) or its `fileUrl`, which it keeps current. */
export function useMaterialUploads(form, type, material) {
  const isNote = type === 'note';
  const uploads = useUploads({
    initialFiles: material?.files.filter(({ url }) => !isNote || url !== material.fileUrl),
    // A replacement joins the list first, so that a refused file leaves the current one in place.
    maxCount: isNote ? MAX_NOTE_PICTURES : 2,
    limits: getMaterialFileLimits(type),
  });

  const syncForm = useEffectEvent(() => {
    const { items, fileUrls } = uploads;
    const options = { shouldDirty: true };
    if (isNote) form.setValue('pictureUrls', fileUrls, options);
    else if (items.length > 1) uploads.removeItem(items[0]);
    else {
      form.setValue('fileUrl', fileUrls[0] ?? null, options);
      if (items.length === 0) return;
      if (!form.getValues('title')) form.setValue('title', deriveTitle(items[0].name), options);
      form.clearErrors(['fileUrl', 'title']);
    }
  });
  const itemSignature = uploads.items.map(({ id, url }) => url ?? id).join();
  useEffect(() => syncForm(), [itemSignature]);
  return uploads;
}

export default function MaterialFilesField({ form, type, uploads }) {
  const { label, noun, icon } = MATERIAL_TYPES[type];
  const buttonLabel = `${uploads.items.length > 0 ? 'Replace' : 'Choose'} ${noun}`;
  const choosePdf = async () => uploads.addFiles(await pickDocuments({ types: [PDF_TYPE] }));

  if (type === 'note') {
    return (
      <FieldFrame label="Pictures (optional)" hint="They appear below the note.">
        <UploadList uploads={uploads} />
        <PictureButton
          variant="secondary"
          label="Add pictures"
          pickerOptions={{ onPicked: uploads.addFiles, allowsMultiple: true }}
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
