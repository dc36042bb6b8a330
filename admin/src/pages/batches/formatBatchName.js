/** Includes the course, since batches of different courses often share a name. */
export function formatBatchName({ courseTitle, name }) {
  return `${courseTitle}, ${name}`;
}
