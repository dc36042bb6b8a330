import { ANSWERS_SCORING, createBatchWithTest, takeTest } from '../../server/test/support/exams.js';
import {
  createBatchWithMembers,
  createLinkedParent,
  createUser,
} from '../../server/test/support/factories.js';
import { createImage } from '../../server/test/support/files.js';
import {
  expect,
  expectNoSeriousAxeFindings,
  getButton,
  getField,
  getVisibleText,
  test,
} from '../support/fixtures.js';
import { chooseFiles } from '../support/photos.js';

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

/** Opens a new thread as its parent. `handleSend(route)` intercepts each message that they send. */
async function openThread(server, openApp, handleSend) {
  const { student, teacher } = await createBatchWithMembers(server);
  const parent = await createLinkedParent(server, student);
  const members = { teacherId: teacher.id, studentId: student.id };
  const { body: thread } = await parent.api.post('/chats').send(members);
  const page = await openApp(parent, `chats/${thread.id}`);
  await page.route('**/messages', (route) =>
    route.request().method() === 'POST' ? handleSend(route) : route.continue(),
  );
  const listMessages = async () =>
    (await teacher.api.get(`/chats/${thread.id}/messages`)).body.items;
  return { page, listMessages };
}

test('a message whose reply was lost shows as sent, once', async ({ server, openApp }) => {
  const { page, listMessages } = await openThread(server, openApp, async (route) => {
    await route.fetch();
    await route.abort();
  });

  await sendMessage(page, 'Is there class today?');

  await expect(getField(page, 'Write a message')).toHaveValue('');
  await expect(getVisibleText(page, 'Is there class today?')).toHaveCount(1);
  expect(await listMessages()).toHaveLength(1);
});

test('a failed message and its photo survive closing the app', async ({ server, openApp }) => {
  const { page, listMessages } = await openThread(server, openApp, (route) => route.abort());
  const photo = {
    name: 'note.jpg',
    mimeType: 'image/jpeg',
    buffer: await createImage().toBuffer(),
  };
  await getButton(page, 'Add a photo').click();
  await chooseFiles(page, 'Choose from gallery', [photo]);
  await expect(getVisibleText(page, 'Photo attached')).toBeVisible();
  await sendMessage(page, 'The doctor’s note');
  await expect(getVisibleText(page, /^Not sent/)).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });

  await page.reload();
  await expect(getVisibleText(page, /^Not sent/)).toBeVisible();
  await expectNoSeriousAxeFindings(page);
  await getButton(page, 'Send').click();

  await expect(getVisibleText(page, /· Sent$/)).toBeVisible();
  expect(await listMessages()).toMatchObject([
    { text: 'The doctor’s note', imageUrl: expect.any(String) },
  ]);
});
