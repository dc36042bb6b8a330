export function buildSetupSteps(setup) {
  const batchPath = setup.firstBatchId ? `/batches/${setup.firstBatchId}` : '/batches';
  return [
    {
      title: 'Describe your institute',
      detail: 'Its name, logo, address, tax number, time zone, currency and phone country.',
      isDone: setup.hasDetails,
      link: { to: '/settings', label: 'Open settings' },
    },
    {
      title: 'Invite a teacher',
      detail: 'They get an e-mail and choose their own password.',
      isDone: setup.hasTeacher,
      link: { to: '/people?role=teacher', label: 'Add a teacher' },
    },
    {
      title: 'Create a batch and give it a teacher',
      detail: 'A batch is a group of students who take a course together.',
      isDone: setup.hasAssignedTeacher || setup.hasSession,
      link: { to: batchPath, label: setup.firstBatchId ? 'Assign a teacher' : 'Create a batch' },
    },
    {
      title: 'Add students',
      detail: 'Import your roster, or let students join with the batch’s code.',
      isDone: setup.hasStudents,
      link: { to: '/roster-import', label: 'Import a roster' },
    },
    {
      title: 'Schedule the first class',
      detail: 'It appears in the app for the batch’s teachers and students.',
      isDone: setup.hasSession,
      link: { to: batchPath, label: 'Schedule a class' },
    },
  ];
}

export function formatSetupProgress(steps) {
  return `${steps.filter((step) => step.isDone).length} of ${steps.length} done`;
}
