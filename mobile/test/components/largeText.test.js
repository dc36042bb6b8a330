import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import Button from '../../src/components/Button';
import ListRow from '../../src/components/ListRow';
import MessageComposer from '../../src/components/MessageComposer';

function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

test('a button label has no line limit', () => {
  render(<Button label="Request data deletion" onPress={jest.fn()} />);

  expect(screen.getByText('Request data deletion').props.numberOfLines).toBeUndefined();
});

test('a row title is limited to two lines at the default font scale', () => {
  setFontScale(1);

  render(<ListRow title="Rotational motion" />);

  expect(screen.getByText('Rotational motion').props.numberOfLines).toBe(2);
});

test('a row title has no line limit with large text', () => {
  setFontScale(2);

  render(<ListRow title="Rotational motion" />);

  expect(screen.getByText('Rotational motion').props.numberOfLines).toBeUndefined();
});

test('a message composer has a one-word placeholder with large text', () => {
  setFontScale(2);

  render(<MessageComposer placeholder="Message the class" onSend={jest.fn()} />);

  expect(screen.getByLabelText('Message the class').props.placeholder).toBe('Message');
});
