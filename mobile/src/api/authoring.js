import { findFormulae } from '@frontbench/rules/formulae';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { addQuestionKey } from '../stores/testDraftStore';
import { client } from './client';
import { uploadFile } from './files';
import { useApiMutation, useApiQuery, useFormMutation } from './hooks';
import { useIdempotentPost } from './useIdempotentPost';

const PREVIEW_DEBOUNCE_MS = 500;
const PREVIEW_CACHE_MS = 5 * 60_000;

export function useTestSource(testId) {
  return useApiQuery(`/tests/${testId}/source`, { enabled: Boolean(testId) });
}

export function useTopics(batchId) {
  return useApiQuery(`/batches/${batchId}/topics`);
}

/** `confirmOverwrite` resolves to whether to replace a version that someone else saved meanwhile. */
export function useSaveTest({ id, batchId, revision }, confirmOverwrite) {
  return useFormMutation(
    async (test) => {
      if (revision === null) return client.post(`/batches/${batchId}/tests`, { ...test, id });
      try {
        return await client.put(`/tests/${id}`, { ...test, revision });
      } catch (error) {
        if (error.code !== 'test_changed' || !(await confirmOverwrite())) throw error;
        return client.put(`/tests/${id}`, test);
      }
    },
    { refetchesScreen: false },
  );
}

export function useCopyTest(testId) {
  const postOnce = useIdempotentPost();
  return useApiMutation((batchId) => postOnce(`/tests/${testId}/copy`, { batchId }), {
    successMessage: 'Copied as a draft',
  });
}

export function useDeleteTest(testId) {
  return useApiMutation(() => client.delete(`/tests/${testId}`), {
    successMessage: 'Test deleted',
    refetchesScreen: false,
  });
}

export function useQuestionImport() {
  return useFormMutation(async (localFile) => {
    const { questions, problems } = await uploadFile(localFile, { path: '/questions/import' });
    return { questions: questions.map(addQuestionKey), problems };
  });
}

/** Has the server draw the formulae in `texts` once typing pauses. Returns `{ formulae, problems }`. */
export function useFormulaPreview(texts) {
  const sources = new Set(texts.flatMap(findFormulae).map(({ source }) => source));
  const sourcesJson = JSON.stringify([...sources].sort());
  const [debouncedJson, setDebouncedJson] = useState(sourcesJson);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedJson(sourcesJson), PREVIEW_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [sourcesJson]);

  const body = { texts: JSON.parse(debouncedJson) };
  const { data } = useApiQuery('/formulae/preview', {
    params: body,
    queryFn: ({ signal }) => client.post('/formulae/preview', body, { signal }),
    enabled: body.texts.length > 0,
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: PREVIEW_CACHE_MS,
    meta: { isPersisted: false },
  });
  const problems = [...sources].map((source) => data?.problems[source]).filter(Boolean);
  return { formulae: data?.formulae, problems };
}
