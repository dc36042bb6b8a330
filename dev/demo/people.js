import { readFileSync } from 'node:fs';
import bcrypt from 'bcrypt';
import { getDemoTime, insertRows } from './support.js';

const accounts = JSON.parse(readFileSync(new URL('../accounts.json', import.meta.url), 'utf8'));

const NAMED_PEOPLE = [
  { role: 'admin', name: 'Farida Sheikh', email: 'office@demo.example' },
  { role: 'teacher', name: 'Meera Iyer', email: 'meera@demo.example' },
  { role: 'teacher', name: 'Vikram Rathore', email: 'vikram@demo.example' },
  { role: 'teacher', name: 'Joseph Mathew', email: 'joseph@demo.example' },
  { role: 'parent', name: 'Sunita Verma', email: 'sunita@demo.example' },
  { role: 'parent', name: 'Imran Khan', email: 'imran@demo.example' },
  { role: 'student', name: 'Asha Verma', email: 'asha@demo.example' },
  { role: 'student', name: 'Kabir Khan', email: 'kabir@demo.example' },
  { role: 'student', name: 'Rohan Verma', email: 'rohan@demo.example' },
];
const GIVEN_NAMES =
  'Aarav Diya Ishaan Ananya Vihaan Saanvi Arjun Zoya Dev Navya Harpreet Tara Nikhil'.split(' ');
const FAMILY_NAMES = 'Sharma Nair Gupta Reddy Das Patel Singh Joshi Menon Kulkarni'.split(' ');
const GENERATED_STUDENT_COUNT = 44;

function generateStudents() {
  const names = Array.from(
    { length: GENERATED_STUDENT_COUNT },
    (_, index) =>
      `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
  );
  return ['प्रिया चतुर्वेदी', ...names].map((name) => ({ role: 'student', name, email: null }));
}

async function buildUserRow(person, index) {
  const account = accounts.find(({ email }) => email === person.email);
  return {
    ...person,
    phone: `+9198765${43200 + index}`,
    passwordHash: account ? await bcrypt.hash(account.password, 10) : null,
    createdAt: getDemoTime(-75),
  };
}

export async function seedPeople(context) {
  const rows = await Promise.all([...NAMED_PEOPLE, ...generateStudents()].map(buildUserRow));
  const users = await insertRows(context, 'users', rows);
  const [admins, teachers, parents, students] = ['admin', 'teacher', 'parent', 'student'].map(
    (role) => users.filter((user) => user.role === role),
  );
  const [sunita, imran] = parents;
  const [asha, kabir, rohan] = students;
  await insertRows(context, 'parent_links', [
    { parentId: sunita.id, studentId: asha.id, status: 'active' },
    { parentId: sunita.id, studentId: rohan.id, status: 'active' },
    { parentId: imran.id, studentId: kabir.id, status: 'active' },
  ]);
  return { admin: admins[0], teachers, parents, students };
}
