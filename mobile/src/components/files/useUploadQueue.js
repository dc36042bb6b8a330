import { useEffect, useEffectEvent, useState } from 'react';
import { uploadFile } from '../../api/files';
import { useIsOnline } from '../../api/hooks';

/**
 * Uploads each of `items` that has no `url`, one at a time, so that a slow connection completes
 * whole files. Removing an item or unmounting cancels its request; reconnecting resumes the queue.
 */
export function useUploadQueue({ items, fileStore, onUploaded }) {
  const isOnline = useIsOnline();
  const [progress, setProgress] = useState(0);
  const [errorsById, setErrorsById] = useState({});
  const activeItem = isOnline ? items.find(({ id, url }) => !url && !errorsById[id]) : undefined;
  const activeId = activeItem?.id;

  function setError(id, message) {
    setErrorsById((errors) => ({ ...errors, [id]: message }));
  }

  const uploadActiveItem = useEffectEvent(async (signal) => {
    try {
      const uri = await fileStore.findUri(activeItem.storeKey);
      if (!uri) throw new Error('This file is no longer on your device. Attach it again.');
      const file = await uploadFile({ ...activeItem, uri }, { signal, onProgress: setProgress });
      onUploaded(activeItem.id, file);
    } catch (error) {
      if (!signal.aborted) setError(activeItem.id, error.message);
    }
  });

  useEffect(() => {
    if (!activeId) return undefined;
    const controller = new AbortController();
    setProgress(0);
    uploadActiveItem(controller.signal);
    return () => controller.abort();
  }, [activeId]);

  useEffect(() => setErrorsById({}), [isOnline]);

  function getUploadState({ id, url }) {
    if (url) return { status: 'uploaded' };
    if (errorsById[id]) return { status: 'failed', errorMessage: errorsById[id] };
    return id === activeId ? { status: 'uploading', progress } : { status: 'queued' };
  }

  return {
    getUploadState,
    retryItem: (item) => setError(item.id, null),
    cancelItem: (item) => setError(item.id, 'Upload cancelled.'),
  };
}
