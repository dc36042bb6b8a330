import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import textStyles from '../../styles/components/textStyles';
import styles from '../../styles/questions/formulaStyles';
import AppText from '../AppText';
import Formula, { UNITS_PER_EM } from './Formula';

// TeX's fonts have a smaller x-height than the system fonts.
const FORMULA_SCALE = 1.12;

/** Splits a formula that is wider than `maxUnits` at each of its break positions. */
function splitWideFormula(segment, maxUnits) {
  const { drawing } = segment;
  if (drawing.width <= maxUnits) return [segment];
  const runs = [{ startX: 0, parts: [] }];
  for (const part of drawing.parts) {
    if (part.breakX > runs.at(-1).startX) runs.push({ startX: part.breakX, parts: [] });
    runs.at(-1).parts.push(part);
  }
  return runs.map((run, index) => {
    const width = (runs[index + 1]?.startX ?? drawing.width) - run.startX;
    return { ...segment, drawing: { ...drawing, ...run, width } };
  });
}

/** Groups `segments` into lines of words, so that punctuation stays with the formula beside it. */
function groupIntoLines(segments, maxUnits) {
  const lines = [[[]]];
  for (const segment of segments) {
    if (segment.drawing) {
      const words = splitWideFormula(segment, maxUnits).map((piece) => [piece]);
      const line = lines.at(-1);
      if (segment.isBlock) lines.push(words, [[]]);
      else line.push([...line.pop(), ...words[0]], ...words.slice(1));
    } else {
      for (const text of segment.text.match(/\n|\S+ ?| /g) ?? []) {
        const line = lines.at(-1);
        if (text === '\n') lines.push([[]]);
        else if (text !== ' ' || line.at(-1).length > 0) line.at(-1).push({ ...segment, text });
        if (text.endsWith(' ')) line.push([]);
      }
    }
  }
  return lines
    .map((words) => words.filter((pieces) => pieces.length > 0))
    .filter((words) => words.length > 0);
}

/**
 * Lays out `segments`, each `{ text, style?, onPress? }` or `{ text, drawing, isBlock }`, as rows.
 * A view nested in a native Text cannot extend below the baseline or make its line taller.
 */
export default function FormulaFlow({ segments, outlines, variant = 'body', color, style }) {
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const textStyle = StyleSheet.flatten([textStyles.base, textStyles[variant], style]);
  const { fontSize, lineHeight, fontWeight } = textStyle;
  const wordStyle = { fontSize, lineHeight, fontWeight, color: color ?? textStyle.color };
  const formulaFontSize = fontSize * fontScale * FORMULA_SCALE;
  const maxWidth = measuredWidth || windowWidth;
  const lines = groupIntoLines(segments, (maxWidth / formulaFontSize) * UNITS_PER_EM);

  const renderPiece = (piece, index) =>
    piece.drawing ? (
      <Formula
        key={index}
        drawing={piece.drawing}
        outlines={outlines}
        fontSize={formulaFontSize}
        color={wordStyle.color}
        maxWidth={maxWidth}
      />
    ) : (
      <AppText key={index} style={[styles.text, wordStyle, piece.style]} onPress={piece.onPress}>
        {/* Native text measurement may drop a trailing space, but not a no-break space. */}
        {piece.text.replace(' ', '\u00A0')}
      </AppText>
    );

  return (
    <View
      accessible
      role="img"
      aria-label={segments.map((segment) => segment.text).join('')}
      style={styles.flow}
      onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
    >
      {lines.map((words, lineIndex) => (
        <View key={lineIndex} style={[styles.line, words[0][0].isBlock && styles.blockLine]}>
          {words.map((pieces, wordIndex) => (
            <View key={wordIndex} style={styles.word}>
              {pieces.map(renderPiece)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
