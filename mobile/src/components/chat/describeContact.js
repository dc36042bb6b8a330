/** How the other participant of a chat relates to its student, as seen by `user`. */
export function describeContact({ studentName }, user) {
  return user.role === 'parent' ? `Teaches ${studentName}` : `Parent of ${studentName}`;
}
