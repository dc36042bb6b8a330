import { confirmAction } from '../confirmAction';

/** The ActionSheet entry with which a teacher removes a student from the class. */
export function createRemoveStudentAction(sendCommand, studentId, studentName) {
  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: `Remove ${studentName}?`,
      message: 'They cannot rejoin this class. They stay in the batch and can watch the recording.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) sendCommand('class:remove-student', { studentId });
  }
  return {
    label: 'Remove from class',
    icon: 'person-remove-outline',
    isDestructive: true,
    onPress: confirmRemoval,
  };
}
