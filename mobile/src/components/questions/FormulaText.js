import { splitFormulae } from '@frontbench/rules/formulae';
import AppText from '../AppText';
import FormulaFlow from './FormulaFlow';

/** Splits `text` into segments for FormulaFlow. A formula without a drawing stays as typed. */
export function resolveSegments(text, formulae) {
  return splitFormulae(text).map((segment) => {
    const drawing = formulae?.drawings[segment.source];
    if (!drawing) return { text: segment.source ?? segment.text };
    return { text: segment.tex, drawing, isBlock: segment.isBlock };
  });
}

/** Shows `text` with each `$…$` drawn from `formulae`, the set that the server rendered for it. */
export default function FormulaText({ text, formulae, ...textProps }) {
  const segments = resolveSegments(text, formulae);
  if (segments.some((segment) => segment.drawing)) {
    return <FormulaFlow segments={segments} outlines={formulae.outlines} {...textProps} />;
  }
  return <AppText {...textProps}>{segments.map((segment) => segment.text).join('')}</AppText>;
}
