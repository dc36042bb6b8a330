import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../../api/hooks';
import { useMaterial, useRecordView } from '../../api/materials';
import { readSavedMaterial, removeDownload, useDownloadStore } from '../../stores/downloadStore';
import { hasUsableData } from '../QueryState';

function useSavedMaterial(entry) {
  return useQuery({
    queryKey: ['savedMaterial', entry?.id, entry?.savedAt],
    queryFn: () => readSavedMaterial(entry.id),
    enabled: Boolean(entry),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    meta: { isPersisted: false },
  }).data;
}

/**
 * Returns `{ query, material, entry }`. `material` is the server's version when the server answers,
 * and otherwise the saved copy, if `entry` says that there is one.
 */
export function useViewedMaterial(materialId) {
  const query = useMaterial(materialId);
  const entry = useDownloadStore(({ entries }) => entries[materialId]);
  const savedMaterial = useSavedMaterial(entry);
  const isServerReachable = useIsOnline() && !query.error;
  const serverMaterial = hasUsableData(query) ? query.data : null;
  const material = isServerReachable
    ? (serverMaterial ?? savedMaterial)
    : (savedMaterial ?? serverMaterial);

  // The code tells the server's refusal from the 404 page of a proxy or a captive portal.
  const isWithdrawn = query.error?.code === 'not_found';
  useEffect(() => {
    if (isWithdrawn && entry) removeDownload(entry);
  }, [isWithdrawn, entry]);

  const { mutate: recordView } = useRecordView();
  const unreadRevision = isServerReachable && serverMaterial?.unreadMark && serverMaterial.revision;
  useEffect(() => {
    if (unreadRevision) recordView({ id: materialId, revision: unreadRevision });
  }, [recordView, materialId, unreadRevision]);

  return { query, material: isWithdrawn ? null : material, entry };
}
