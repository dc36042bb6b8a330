import { idField } from '@frontbench/rules/fields';
import { NotFoundError } from '../errors.js';

/** Returns the UUID in the path parameter `name`. A malformed value identifies no record. */
export function getIdParam(request, name = 'id') {
  const { success, data } = idField.safeParse(request.params[name]);
  if (!success) throw new NotFoundError();
  return data;
}
