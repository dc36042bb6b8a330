import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import textStyles from '../../styles/components/textStyles';
import styles from '../../styles/questions/formulaStyles';
import AppText from '../AppText';
import Formula from './Formula';

// TeX's fonts have a smaller x-height than the system fonts.
const FORMULA_SCALE = 1.12;

/** Groups `segments` into lines of words, so that punctuation stays with the formula beside it. */
function groupIntoLines(segments) {
  const lines = [[[]]];
  for (const segment of segments) {
    if (segment.drawing && segment.isBlock) lines.push([[segment]], [[]]);
    else if (segment.drawing) lines.at(-1).at(-1).push(segment);
    else {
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

  const renderPiece = (piece, index) =>
    piece.drawing ? (
      <Formula
        key={index}
        drawing={piece.drawing}
        outlines={outlines}
        fontSize={fontSize * fontScale * FORMULA_SCALE}
        color={wordStyle.color}
        maxWidth={measuredWidth || windowWidth}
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
      {groupIntoLines(segments).map((words, lineIndex) => (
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
