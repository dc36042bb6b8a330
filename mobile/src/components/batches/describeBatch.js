import { isStaff } from '@frontbench/rules/roles';
import { joinDetails } from '@frontbench/rules/text';

/** Staff often have several batches of one course, so they also need the batch's name. */
export function describeBatch({ courseTitle, batchName }, user) {
  return joinDetails(courseTitle, isStaff(user) && batchName);
}
