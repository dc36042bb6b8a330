import { useSearchParams } from 'react-router';

/**
 * A list's filters, kept in the address so that they survive a reload and the Back button.
 * Returns `[filters, setFilter(name, value)]`; an empty value removes the filter.
 */
export function useFilters() {
  const [searchParams, setSearchParams] = useSearchParams();

  function setFilter(name, value) {
    const nextParams = new URLSearchParams(searchParams);
    if (value) nextParams.set(name, value);
    else nextParams.delete(name);
    setSearchParams(nextParams, { replace: true, preventScrollReset: true });
  }

  return [Object.fromEntries(searchParams), setFilter];
}
