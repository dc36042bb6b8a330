import { uploadImage } from '../support/files.js';

/** Resolves a row of ROUTE_TABLE to the valid request that `actorName` would send. */
export async function buildRequest(row, scenario, actorName) {
  const actor = scenario[actorName];
  const uploadPhoto = () => uploadImage(actor.token ? actor : scenario.student);
  const resolvePart = (part) =>
    typeof part === 'function' ? part({ ...scenario, uploadPhoto }) : part;
  const ids = [];
  for (const recordName of row.recordNames) ids.push((await scenario.get(recordName)).id);
  return {
    actor,
    ids,
    route: row.route,
    query: await resolvePart(row.query),
    body: await resolvePart(row.body),
    file: await resolvePart(row.file),
  };
}

export function sendRequest({ actor, route, ids, query = {}, body, file }) {
  const [method, pattern] = route.split(' ');
  const remainingIds = [...ids];
  const path = pattern.replace(/:\w+/g, () => remainingIds.shift());
  const request = actor.api[method.toLowerCase()](path).query(query).buffer();
  if (file) return request.attach('file', file, 'upload.csv');
  return body === undefined ? request : request.type('json').send(body);
}
