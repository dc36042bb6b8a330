import { useDateFormat } from '../../hooks/useDateFormat';

/** "Due tomorrow, 9:00 pm", or "Was due 4 Jan, 9:00 pm" once `dueAt` has passed. */
export function useDueLabel(dueAt) {
  const { formatDayAndTimeInSentence } = useDateFormat();
  return `${new Date(dueAt) < new Date() ? 'Was due' : 'Due'} ${formatDayAndTimeInSentence(dueAt)}`;
}
