import { render, screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';
import FormulaText from '../../src/components/questions/FormulaText';
import { buildFormulae } from './support';

test('draws a formula, and labels the whole text for screen readers', () => {
  render(<FormulaText text="Find $x$, please." formulae={buildFormulae('$x$')} />);

  expect(screen.getByLabelText('Find x, please.')).toBeVisible();
  expect(screen.UNSAFE_getAllByType(Svg)).toHaveLength(1);
});

test.each(['A pen costs $5 and a book $10.', 'Find $\\unknown$.'])('shows %s as typed', (text) => {
  render(<FormulaText text={text} formulae={buildFormulae('$x$')} />);

  expect(screen.getByText(text)).toBeVisible();
});

test('splits a formula that is wider than the screen at its break position', () => {
  const parts = [
    { outline: 0, matrix: '1 0 0 -1 0 0' },
    { outline: 0, matrix: '1 0 0 -1 40000 0', breakX: 40_000 },
  ];

  render(<FormulaText text="$a+b$" formulae={buildFormulae('$a+b$', { width: 80_000, parts })} />);

  expect(screen.UNSAFE_getAllByType(Svg)).toHaveLength(2);
});
