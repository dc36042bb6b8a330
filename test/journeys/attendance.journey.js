import {
  createBatchWithMembers,
  createLinkedParent,
  createSession,
} from '../../server/test/support/factories.js';
import {
  expect,
  expectNoSeriousAxeFindings,
  getButton,
  getVisibleText,
  test,
} from '../support/fixtures.js';

test('a teacher marks a class held in a room, and the parent sees the absence', async ({
  server,
  openApp,
}) => {
  const { batch, teacher, student } = await createBatchWithMembers(server);
  const session = await createSession(server, batch);
  const parentPage = await openApp(await createLinkedParent(server, student), 'notifications');
  const teacherPage = await openApp(teacher, `sessions/${session.id}`);

  await getButton(teacherPage, /Register/).click();
  await teacherPage.getByRole('checkbox', { name: 'Asha Verma is present' }).click();
  await expectNoSeriousAxeFindings(teacherPage);
  await getButton(teacherPage, 'Save register').click();

  await getButton(parentPage, /Asha Verma missed a class/).click();
  await expect(getVisibleText(parentPage, 'Absent')).toBeVisible();
  await expectNoSeriousAxeFindings(parentPage);
});
