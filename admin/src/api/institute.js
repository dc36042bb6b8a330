import { client, TRANSFER_TIMEOUT_MS } from './client';
import { useApiQuery } from './hooks';

export function useInstituteQuery() {
  return useApiQuery('/institute', { refetchOnMount: false });
}

/** SiteRoot loads the institute before it renders a page, so this is never undefined. */
export function useInstitute() {
  return useInstituteQuery().data;
}

export const updateInstitute = (values) => client.put('/institute', values);

export const uploadLogo = (file) =>
  client.postForm('/files', { file }, { timeout: TRANSFER_TIMEOUT_MS });
