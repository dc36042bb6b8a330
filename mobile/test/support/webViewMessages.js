import { act, screen } from '@testing-library/react-native';
import { postToWebView } from './webViewMock';

export async function postFromPage(message) {
  const { props } = await screen.findByTestId('web-view');
  await act(async () => props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
}

export function getLastPostToPage(type) {
  return postToWebView.mock.calls
    .map(([json]) => JSON.parse(json))
    .findLast((message) => message.type === type);
}
