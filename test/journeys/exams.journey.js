import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@frontbench/rules/dates';
import {
  ANSWERS_SCORING,
  createBatchWithTest,
  createGroup,
  createParticipant,
  QUESTIONS,
  startAttempt,
  takeTest,
} from '../../server/test/support/exams.js';
import {
  createBatchWithMembers,
  createStudentInBatch,
} from '../../server/test/support/factories.js';
import { uploadImage } from '../../server/test/support/files.js';
import {
  expect,
  expectNoSeriousAxeFindings,
  getButton,
  getVisibleText,
  test,
} from '../support/fixtures.js';

const getOption = (page, text) => page.getByRole('radio', { name: text });

/** Starts the test on a device whose clocks the journey controls. */
async function startWithFakeClock(openApp, student, exam) {
  const page = await openApp(student, `tests/${exam.id}`);
  await page.clock.install();
  await page.reload();
  await getButton(page, 'Start test').click();
  return page;
}

async function advanceBothClocks(server, page, durationMs) {
  server.clock.advance(durationMs);
  await page.clock.fastForward(durationMs);
}

async function chooseAndWaitForSave(page, optionText) {
  await getOption(page, optionText).check();
  await expect(getVisibleText(page, 'All answers saved')).toBeVisible();
}

test('acceptance check 4: two correct answers and one wrong answer score 7', async ({
  server,
  openApp,
}) => {
  const { batch, student } = await createBatchWithTest(server);
  const page = await openApp(student, `batches/${batch.id}?section=tests`);
  await getButton(page, /Weekly mock/).click();
  await getButton(page, 'Start test').click();

  await getOption(page, 'Newton').check();
  await expectNoSeriousAxeFindings(page);
  await getButton(page, 'Next').click();
  await getOption(page, 'Velocity').check();
  await getButton(page, 'Next').click();
  await getOption(page, 'Water').check();
  await getButton(page, 'Finish').click();
  await expectNoSeriousAxeFindings(page);
  await getButton(page, 'Submit test').click();
  await getButton(page, 'Submit').click();

  await expect(getVisibleText(page, '7 / 12')).toBeVisible();
});

test('acceptance check 5: the timer submits the attempt and opens the result', async ({
  server,
  openApp,
}) => {
  const { student, exam } = await createBatchWithTest(server, { durationMin: 1 });
  const page = await startWithFakeClock(openApp, student, exam);
  await chooseAndWaitForSave(page, 'Newton');

  await advanceBothClocks(server, page, MINUTE_MS);

  await expect(page.getByRole('heading', { name: 'Result' })).toBeVisible();
  await expect(getVisibleText(page, '4 / 12')).toBeVisible();
});

test('acceptance check 6: the comparison appears with the group’s third attempt', async ({
  server,
  openApp,
}) => {
  const { batch, teacher, student, exam } = await createBatchWithTest(server);
  const secondMember = await createParticipant(server, exam, 'Kabir Khan', ANSWERS_SCORING[12]);
  const thirdMember = await createStudentInBatch(server, batch, { name: 'Zoya Nair' });
  await createGroup(teacher, batch, [student, secondMember, thirdMember]);
  await takeTest(student, exam, ANSWERS_SCORING[7]);
  const page = await openApp(student, `tests/${exam.id}/result`);
  await expect(getVisibleText(page, 'Not enough peers yet')).toBeVisible();

  await takeTest(thirdMember, exam, ANSWERS_SCORING[8]);
  await page.reload();

  await expect(page.getByRole('group', { name: 'Average 9' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Top 12' })).toBeVisible();
  await expectNoSeriousAxeFindings(page);
});

test('answers given offline are scored when the connection returns after the close', async ({
  server,
  openApp,
}) => {
  const { batch, teacher, student } = await createBatchWithMembers(server);
  const questions = QUESTIONS.with(2, { ...QUESTIONS[2], imageUrl: await uploadImage(teacher) });
  const opensAt = server.clock.now();
  const closesAt = addMilliseconds(opensAt, 40 * MINUTE_MS);
  const { body: exam } = await teacher.api
    .post(`/batches/${batch.id}/tests`)
    .send({ title: 'Weekly mock', opensAt, closesAt, durationMin: 30, questions })
    .expect(201);
  const page = await startWithFakeClock(openApp, student, exam);
  await chooseAndWaitForSave(page, 'Newton');

  await page.context().setOffline(true);
  await getButton(page, 'Next').click();
  await getOption(page, 'Velocity').check();
  await getButton(page, 'Next').click();
  await expect(page.getByAltText('Picture for this question')).toHaveJSProperty('naturalWidth', 64);
  await getOption(page, 'Vacuum').check();
  await expect(getVisibleText(page, '2 answers saved on this device only')).toBeVisible();
  await advanceBothClocks(server, page, 45 * MINUTE_MS);
  await expect(getVisibleText(page, 'Time is up')).toBeVisible();
  await server.runTask('settleTest', { testId: exam.id });
  await page.context().setOffline(false);

  await expect(getVisibleText(page, '12 / 12')).toBeVisible();
  const teacherPage = await openApp(teacher, `tests/${exam.id}`);
  await getButton(teacherPage, /Late arrivals/).click();
  await expect(teacherPage.getByText(/Arrived 1\d min late · Score 12/)).toBeVisible();
});

test('a reload with the clock moved an hour keeps the answers and the time left', async ({
  server,
  openApp,
}) => {
  const { student, exam } = await createBatchWithTest(server);
  const page = await startWithFakeClock(openApp, student, exam);
  await page.route('**/attempts/*/answers', (route) => route.abort(), { times: 1 });
  await getOption(page, 'Joule').check();

  await page.clock.setSystemTime(Date.now() + HOUR_MS);
  await page.reload();

  await expect(getOption(page, 'Joule')).toBeChecked();
  await expect(page.getByRole('timer')).toHaveAccessibleName(/Time left 2\d:\d\d/);
});

test('an answer left on an offline device does not replace a later one', async ({
  server,
  openApp,
}) => {
  const { student, exam } = await createBatchWithTest(server);
  const firstPage = await openApp(student, `tests/${exam.id}`);
  await getButton(firstPage, 'Start test').click();
  await expect(getOption(firstPage, 'Joule')).toBeVisible();
  await firstPage.context().setOffline(true);
  await getOption(firstPage, 'Joule').check();

  server.clock.advance(MINUTE_MS);
  const secondPage = await openApp(student, `tests/${exam.id}`);
  await getButton(secondPage, 'Resume test').click();
  await chooseAndWaitForSave(secondPage, 'Newton');
  await firstPage.context().setOffline(false);

  await expect(getOption(firstPage, 'Newton')).toBeChecked();
});

test('an offline answer in a closed tab is sent by the other tab', async ({ server, openApp }) => {
  const { student, exam } = await createBatchWithTest(server);
  const firstTab = await openApp(student, `tests/${exam.id}`);
  await getButton(firstTab, 'Start test').click();
  await chooseAndWaitForSave(firstTab, 'Joule');
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(firstTab.url());
  await expect(getOption(secondTab, 'Joule')).toBeChecked();

  await firstTab.context().setOffline(true);
  await getOption(firstTab, 'Newton').check();
  await expect(getOption(secondTab, 'Newton')).toBeChecked();
  await firstTab.close();
  await secondTab.context().setOffline(false);

  await expect.poll(async () => (await startAttempt(student, exam)).answers[0]).toBe(0);
});

test('offline, Home leads back to a running attempt', async ({ server, openApp }) => {
  const { student, exam } = await createBatchWithTest(server);
  const page = await openApp(student, `tests/${exam.id}`);
  await getButton(page, 'Start test').click();
  await chooseAndWaitForSave(page, 'Newton');
  await page.context().setOffline(true);
  await getButton(page, 'Back').click();
  await getButton(page, 'Leave').click();

  await getButton(page, 'Resume').click();

  await expect(getOption(page, 'Newton')).toBeChecked();
});

test('Close now ends a running attempt, and the teacher exports its rank', async ({
  server,
  openApp,
}) => {
  const { teacher, student, exam } = await createBatchWithTest(server);
  const page = await openApp(student, `tests/${exam.id}`);
  await getButton(page, 'Start test').click();
  await chooseAndWaitForSave(page, 'Newton');

  const teacherPage = await openApp(teacher, `tests/${exam.id}`);
  await getButton(teacherPage, 'Close now').click();
  await getButton(teacherPage, 'Close test').click();
  await expect(getVisibleText(page, '1st')).toBeVisible();

  await getButton(teacherPage, /Rank list/).click();
  const download = teacherPage.waitForEvent('download');
  await getButton(teacherPage, 'Export').click();
  expect((await download).suggestedFilename()).toBe('Weekly mock ranks.csv');
});
