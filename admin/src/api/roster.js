import { useQuery } from '@tanstack/react-query';
import { uploadFile } from './client';

/** A query, so that any write, such as creating a missing batch, refreshes the preview. */
export function useRosterPreview(file) {
  return useQuery({
    queryKey: ['/roster/preview', file.name, file.lastModified],
    queryFn: () => uploadFile('/roster/preview', file),
    gcTime: 0,
  });
}

export const importRoster = (file) => uploadFile('/roster/import', file);
