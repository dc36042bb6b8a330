export function createClassroomChannel() {
  return { events: {} };
}
