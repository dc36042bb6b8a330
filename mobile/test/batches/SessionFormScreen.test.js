import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { batch, session, teacher } from '../support/records';
import { pressButton, renderApp, typeInto, setSwitch } from '../support/renderApp';

const routes = {
  'POST /batches/:id/sessions': session,
  'GET /sessions/:id': { ...session, seriesId: 'series-1' },
  'PATCH /sessions/:id': session,
};
const renderNewSessionForm = () =>
  renderApp({ user: teacher, path: `edit-session?batchId=${batch.id}`, routes });

/** Opens the platform's time picker and returns the props that it received. */
async function openTimePicker() {
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType(DateTimePicker).props;
  await pressButton(/^Starts, time/);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('adds a weekly class on the chosen days', async () => {
  const { server } = await renderNewSessionForm();

  await typeInto('Topic', 'Optics');
  await setSwitch('Repeat every week', true);
  await pressButton('Mon', 'checkbox');
  await pressButton('Add class');

  expect(server.getRequests('POST /batches/:id/sessions')[0].body).toEqual({
    id: expect.any(String),
    title: 'Optics',
    startAt: '2027-01-08T12:30:00.000Z',
    durationMin: 60,
    isRecordingEnabled: true,
    repeat: { weekdays: [5, 1], untilDate: '2027-04-01' },
  });
});

test('the weekday follows a start date that changes after Repeat is on', async () => {
  const { server } = await renderNewSessionForm();
  await typeInto('Topic', 'Optics');
  const picker = await openTimePicker();
  await setSwitch('Repeat every week', true);

  await act(async () => picker.onValueChange({}, new Date('2027-01-11T12:30:00Z')));
  await pressButton('Add class');

  expect(server.getRequests('POST /batches/:id/sessions')[0].body.repeat.weekdays).toEqual([1]);
});

test('refuses a length that is not a number', async () => {
  await renderNewSessionForm();

  await typeInto('Length in minutes', 'an hour');
  await pressButton('Add class');

  expect(await screen.findByText(/Enter a whole number of minutes/)).toBeVisible();
});

test("moves this and following classes with the native picker, in the institute's zone", async () => {
  const { server } = await renderApp({
    user: teacher,
    path: `edit-session?sessionId=${session.id}`,
    routes,
  });
  await pressButton('This and following', 'radio');

  const picker = await openTimePicker();
  await act(async () => picker.onValueChange({}, new Date('2027-01-07T13:30:00Z')));
  await pressButton('Save');

  expect(picker.timeZoneName).toBe('Asia/Kolkata');
  expect(server.getRequests('PATCH /sessions/:id')[0].body).toMatchObject({
    startAt: '2027-01-07T13:30:00.000Z',
    scope: 'following',
  });
});
