import { renderFormulae, renderPaperFormulae } from '../../services/formulae/renderFormulae.js';

async function drawFormula(source) {
  return (await renderFormulae([source])).formulae.drawings[source];
}

test('stores nothing for a paper without formulae', async () => {
  const rendered = await renderPaperFormulae([{ text: 'Is $5 less than $10?', options: ['Yes'] }]);

  expect(rendered).toEqual({ formulae: null, explanationFormulae: null });
});

test('stores each glyph once per paper', async () => {
  const { formulae } = await renderFormulae(['$x + x$', '$x^x$']);

  expect(formulae.outlines).toHaveLength(2);
});

test('puts the denominator of a fraction below the baseline', async () => {
  expect((await drawFormula('$\\frac{1}{2}$')).depth).toBeGreaterThan(300);
});

test.each([
  '$\\sqrt[3]{x}$',
  '$\\overrightarrow{AB}$',
  '$\\begin{pmatrix}1\\\\2\\\\3\\\\4\\end{pmatrix}$',
  '$\\boxed{30\\degree}$',
  '$\\ce{N2 + 3H2 <=> 2NH3}$',
])('draws %s', async (source) => {
  expect((await renderFormulae([source])).problems).toEqual({});
});

test('keeps a Hindi word in one part, so that its letters join', async () => {
  expect((await drawFormula('$\\text{द्रव्यमान}$')).parts).toMatchObject([{ text: 'द्रव्यमान' }]);
});

test('draws what follows a percent sign', async () => {
  expect((await drawFormula('$5%x$')).parts).toHaveLength(3);
});

test('allows line breaks at the outermost operators only', async () => {
  const { parts } = await drawFormula('$a + \\frac{b + c}{d} = e$');

  expect(parts.filter((part) => part.breakX)).toHaveLength(2);
});

test.each([
  ['an unknown command', '$\\unknown$'],
  ['an unclosed brace', '$\\frac{1$'],
  ['a link', '$\\href{page}{x}$'],
  ['a macro definition', '$\\def\\a{\\a}\\a$'],
  ['an operator definition', '$\\DeclareMathOperator{\\sin}{cos}x$'],
  ['an unbounded column count', '$\\begin{alignat}{9999999}a\\end{alignat}$'],
  ['an enormous drawing', '$\\rule{900em}{1em}$'],
  ['too long a source', `$${'x'.repeat(1001)}$`],
])('reports %s and draws nothing for it', async (_description, source) => {
  expect(await renderFormulae([source])).toEqual({
    formulae: null,
    problems: { [source]: expect.stringContaining('cannot be drawn') },
  });
});
