import { getMaterialFileLimits, MAX_NOTE_PICTURES } from '@frontbench/rules/materials';
import { useEffect, useEffectEvent } from 'react';
import { useUploads } from '../files/useUploads';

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
