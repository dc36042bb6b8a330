import { memoize } from 'es-toolkit/function';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { client } from './client';

/**
 * Returns `postOnce(path, body)`, which adds the new record's `id` to `body`. An identical request
 * from the same component reuses that id, so a retry after a lost reply creates no second record.
 */
export function useIdempotentPost() {
  const [getRecordId] = useState(() => memoize(() => randomUUID()));
  return (path, body) =>
    client.post(path, { ...body, id: getRecordId(JSON.stringify([path, body])) });
}
