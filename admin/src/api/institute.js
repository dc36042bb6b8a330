import { client, uploadFile } from './client';
import { useApiQuery } from './hooks';

export function useInstituteQuery() {
  return useApiQuery('/institute', { refetchOnMount: false });
}

/** SiteRoot loads the institute before it renders a page, so this is never undefined. */
export function useInstitute() {
  return useInstituteQuery().data;
}

export const updateInstitute = (values) => client.put('/institute', values);

export const removeLogo = () => client.put('/institute/logo', { logoUrl: null });

export async function uploadLogo(file) {
  const { url } = await uploadFile('/files', file);
  return client.put('/institute/logo', { logoUrl: url });
}
