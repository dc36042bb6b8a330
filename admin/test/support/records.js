import { createId } from './renderSite';

const CREATED_AT = '2027-01-04T04:30:00Z';

export const course = { id: createId(1), title: 'Physics', description: '', updatedAt: CREATED_AT };

export const student = {
  id: createId(2),
  role: 'student',
  name: 'Asha Verma',
  phone: '+919876543210',
  email: null,
  createdAt: CREATED_AT,
  joinedAt: CREATED_AT,
};

export const batch = {
  id: createId(3),
  name: 'Evening batch',
  courseTitle: 'Physics',
  joinCode: 'PHY247',
  isArchived: false,
  joinedAt: CREATED_AT,
  teacherIds: [],
  teacherNames: [],
  studentIds: [student.id],
  studentCount: 1,
};
