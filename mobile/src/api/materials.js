import { keepPreviousData } from '@tanstack/react-query';
import { client } from './client';
import { useApiMutation, useApiQuery, useFormMutation, usePagedQuery } from './hooks';

export function useMaterials(batchId, params) {
  return usePagedQuery(`/batches/${batchId}/materials`, {
    params,
    placeholderData: keepPreviousData,
  });
}

export function useChapters(batchId) {
  return useApiQuery(`/batches/${batchId}/chapters`);
}

export function useMaterial(materialId) {
  return useApiQuery(`/materials/${materialId}`, { enabled: Boolean(materialId) });
}

/** The current `{ id, title, revision }` of those of `ids` that the user can still see. */
export function useMaterialRevisions(ids) {
  const body = { ids: [...ids].sort() };
  return useApiQuery('/materials/revisions', {
    params: body,
    queryFn: ({ signal }) => client.post('/materials/revisions', body, { signal }),
    enabled: ids.length > 0,
  });
}

export function useSaveMaterial({ batchId, materialId }) {
  return useFormMutation(
    (input) =>
      materialId
        ? client.patch(`/materials/${materialId}`, input)
        : client.post(`/batches/${batchId}/materials`, input),
    { successMessage: materialId ? 'Material saved' : 'Shared with the batch' },
  );
}

export function useDeleteMaterial(materialId, { refetchesScreen }) {
  return useApiMutation(() => client.delete(`/materials/${materialId}`), {
    successMessage: 'Material removed',
    refetchesScreen,
  });
}

/** A failure only leaves the material marked as new, so it shows no message. */
export function useRecordView() {
  return useApiMutation(({ id, revision }) => client.put(`/materials/${id}/view`, { revision }), {
    refetchesScreen: false,
    showsErrorToast: false,
  });
}
