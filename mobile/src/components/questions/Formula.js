import { useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path, Rect, Text } from 'react-native-svg';
import styles from '../../styles/questions/formulaStyles';
import { fontFamily } from '../../styles/theme';

export const UNITS_PER_EM = 1000;
// Italic glyphs overhang their advance width.
const OVERHANG_UNITS = 120;
// The size at which MathJax lays out characters that its fonts lack.
const FALLBACK_FONT_UNITS = 884;

function FormulaPart({ part, outlines, color }) {
  const clipId = useId();
  const { outline, text, matrix, strokeWidth, clip } = part;
  const paint = strokeWidth ? { fill: 'none', stroke: color, strokeWidth } : { fill: color };
  const shapeProps = { ...paint, transform: `matrix(${matrix})` };
  const shape = text ? (
    <Text fontFamily={fontFamily} fontSize={FALLBACK_FONT_UNITS} {...shapeProps}>
      {text}
    </Text>
  ) : (
    <Path d={outlines[outline]} {...shapeProps} />
  );
  if (!clip) return shape;

  const [x, y, width, height] = clip;
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={x} y={y} width={width} height={height} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>{shape}</G>
    </>
  );
}

/**
 * One drawing from the server, shrunk if it exceeds `maxWidth`. The view's bottom edge is the
 * formula's baseline, so that a row with baseline alignment lines it up with text.
 */
export default function Formula({ drawing, outlines, fontSize, color, maxWidth }) {
  const { startX = 0, width, ascent, depth, parts } = drawing;
  const scale = Math.min(fontSize / UNITS_PER_EM, maxWidth / width);
  const canvasWidth = width + 2 * OVERHANG_UNITS;
  const canvasHeight = ascent + depth + 2 * OVERHANG_UNITS;
  const overhang = OVERHANG_UNITS * scale;
  return (
    <View
      style={{
        width: width * scale,
        height: ascent * scale,
        marginTop: overhang,
        marginBottom: depth * scale + overhang,
      }}
    >
      <Svg
        width={canvasWidth * scale}
        height={canvasHeight * scale}
        viewBox={`${startX - OVERHANG_UNITS} ${-ascent - OVERHANG_UNITS} ${canvasWidth} ${canvasHeight}`}
        style={[styles.canvas, { left: -overhang, top: -overhang }]}
      >
        {parts.map((part, index) => (
          <FormulaPart key={index} part={part} outlines={outlines} color={color} />
        ))}
      </Svg>
    </View>
  );
}
