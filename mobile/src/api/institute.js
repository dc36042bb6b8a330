import { createContext, useContext } from 'react';

export const InstituteContext = createContext(null);

/** The reply of GET /institute. It is loaded before any screen renders. */
export function useInstitute() {
  return useContext(InstituteContext);
}
