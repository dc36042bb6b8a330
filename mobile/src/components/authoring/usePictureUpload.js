import { IMAGE_TYPES } from '@frontbench/rules/files';
import { useEffect, useEffectEvent } from 'react';
import { useUploads } from '../files/useUploads';

/** An upload list of one picture, which moves to the form's `imageUrl` once it is uploaded. */
export function usePictureUpload(form) {
  const uploads = useUploads({ maxCount: 1, limits: { types: IMAGE_TYPES } });
  const [uploadedUrl] = uploads.fileUrls;
  const acceptUpload = useEffectEvent(() => {
    form.setValue('imageUrl', uploadedUrl);
    uploads.removeItem(uploads.items[0]);
  });
  useEffect(() => {
    if (uploadedUrl) acceptUpload();
  }, [uploadedUrl]);
  return uploads;
}
