import { buildStrokePath } from '@frontbench/rules/drawings';
import { round } from 'es-toolkit/math';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createStore, useStore } from 'zustand';
import { layout } from '../../styles/layout';
import DrawingToolbar from './DrawingToolbar';
import ZoomableImage from './ZoomableImage';

const COORDINATE_PRECISION = 4;

function StrokePath({ stroke, imageSize }) {
  return (
    <Path
      {...buildStrokePath(stroke, imageSize)}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function ActiveStrokePath({ store, imageSize }) {
  const { stroke } = useStore(store);
  return stroke && <StrokePath stroke={stroke} imageSize={imageSize} />;
}

function createPen(store, color, onStroke) {
  const roundPoint = (point) => point.map((coordinate) => round(coordinate, COORDINATE_PRECISION));
  return {
    onStart: (point) => store.setState({ stroke: { color, points: [roundPoint(point)] } }),
    onMove: (point) =>
      store.setState(({ stroke }) => ({
        stroke: stroke && { color, points: [...stroke.points, roundPoint(point)] },
      })),
    onCancel: () => store.setState({ stroke: null }),
    onEnd() {
      const { stroke } = store.getState();
      if (stroke) onStroke(stroke);
      store.setState({ stroke: null });
    },
  };
}

/** Freehand drawing over the image at `fileUrl`. `onChange` is the state setter of `strokes`. */
export default function DrawingCanvas({ fileUrl, strokes, onChange }) {
  // Null selects the Move tool.
  const [penColor, setPenColor] = useState('red');
  // A store of its own, so that each pointer move re-renders one path.
  const [activeStrokeStore] = useState(() => createStore(() => ({ stroke: null })));
  const addStroke = (stroke) => onChange((currentStrokes) => [...currentStrokes, stroke]);

  return (
    <View style={layout.fill}>
      <DrawingToolbar
        penColor={penColor}
        onPenColorChange={setPenColor}
        canUndo={strokes.length > 0}
        onUndo={() => onChange(strokes.slice(0, -1))}
      />
      <ZoomableImage
        fileUrl={fileUrl}
        label="Photo to draw on"
        pen={penColor && createPen(activeStrokeStore, penColor, addStroke)}
        renderOverlay={(imageSize) => (
          <Svg {...imageSize} style={StyleSheet.absoluteFill}>
            {strokes.map((stroke, index) => (
              <StrokePath key={index} stroke={stroke} imageSize={imageSize} />
            ))}
            <ActiveStrokePath store={activeStrokeStore} imageSize={imageSize} />
          </Svg>
        )}
      />
    </View>
  );
}
