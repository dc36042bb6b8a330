import { ANSWERS_SCORING, createBatchWithTest, takeTest } from '../../server/test/support/exams.js';
import {
  createBatchWithMembers,
  createLinkedParent,
  createUser,
} from '../../server/test/support/factories.js';
import {
  expect,
  expectNoSeriousAxeFindings,
  getButton,
  getField,
  getVisibleText,
  test,
} from '../support/fixtures.js';

async function sendMessage(page, text) {
  await getField(page, 'Write a message').fill(text);
  await getButton(page, 'Send').click();
}

test('acceptance check 9: a linked parent sees scores and chats with the teacher', async ({
  server,
  openApp,
}) => {
  const { student, teacher, exam } = await createBatchWithTest(server);
  await takeTest(student, exam, ANSWERS_SCORING[7]);
  const parentPage = await openApp(await createUser(server, 'parent', { name: 'Sunita Verma' }));
  const studentPage = await openApp(student, 'profile');

  await getButton(studentPage, 'Linked parents').click();
  await getButton(studentPage, 'Invite a parent').click();
  const inviteCode = await getVisibleText(studentPage, /^[A-Z2-9]{8}$/).textContent();
  await getField(parentPage, 'Invite code').fill(inviteCode.toLowerCase());
  await getButton(parentPage, 'Send request').click();
  await expect(getVisibleText(parentPage, 'Waiting for your child to approve')).toBeVisible();
  await expect(parentPage.getByText('Asha')).toHaveCount(0);

  await getButton(studentPage, 'Approve').click();
  await expect(getVisibleText(parentPage, '58%')).toBeVisible();

  const teacherPage = await openApp(teacher, 'chats');
  await expect(getVisibleText(teacherPage, 'No chats yet')).toBeVisible();
  await getButton(parentPage, 'Chat with a teacher').click();
  await getButton(parentPage, /Meera Iyer/).click();
  await sendMessage(parentPage, 'How is Asha doing?');
  await getButton(teacherPage, /Sunita Verma.*1 new/).click();
  await expect(getVisibleText(parentPage, /· Read$/)).toBeVisible();
  await sendMessage(teacherPage, 'Very well.');
  await expect(getVisibleText(parentPage, 'Very well.')).toBeVisible();

  await parentPage.goto('home');
  await expect(getVisibleText(parentPage, '58%')).toBeVisible();
  await expectNoSeriousAxeFindings(parentPage);
});

test('a message whose reply was lost is not doubled by a retry', async ({ server, openApp }) => {
  const { student, teacher } = await createBatchWithMembers(server);
  const parent = await createLinkedParent(server, student);
  const members = { teacherId: teacher.id, studentId: student.id };
  const { body: thread } = await parent.api.post('/chats').send(members);
  const page = await openApp(parent, `chats/${thread.id}`);
  await page.route('**/messages', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    return route.abort();
  });
  await sendMessage(page, 'Is there class today?');
  await expect(getVisibleText(page, /^Not sent/)).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });

  await getButton(page, 'Send').click();

  await expect(getField(page, 'Write a message')).toHaveValue('');
  await expect(getVisibleText(page, 'Is there class today?')).toHaveCount(1);
  const { body: history } = await teacher.api.get(`/chats/${thread.id}/messages`);
  expect(history.items).toHaveLength(1);
  await expectNoSeriousAxeFindings(page);
});
