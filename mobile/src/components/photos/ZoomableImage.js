import { useEffect, useState } from 'react';
import { Animated, Image, View } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';
import { useLocalUri } from '../../api/files';
import { layout } from '../../styles/layout';
import styles from '../../styles/photos/stageStyles';
import IconButton from '../IconButton';
import QueryState from '../QueryState';
import { useLayoutSize } from './useLayoutSize';
import { useZoom } from './useZoom';
import { fitSize } from './zoomGeometry';

const ZOOM_STEP = 1.6;

function createGesture(zoom, pen) {
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onTouchesMove(zoom.trackTouches)
    .onChange(zoom.pinchBy);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .minPointers(pen ? 2 : 1)
    .onChange(zoom.panBy);
  if (!pen) {
    const doubleTap = Gesture.Tap().runOnJS(true).numberOfTaps(2).maxDistance(24);
    return Gesture.Simultaneous(pinch, pan, doubleTap.onStart(zoom.toggleZoom));
  }

  const stroke = Gesture.Pan()
    .runOnJS(true)
    .withTestId('pen')
    .minDistance(0)
    .onBegin((event) => pen.onStart(zoom.toImagePoint(event)))
    .onUpdate((event) => pen.onMove(zoom.toImagePoint(event)))
    // A second finger starts a pinch, so the first one's stroke is unintended.
    .onTouchesDown((event) => event.numberOfTouches > 1 && pen.onCancel())
    // The system cancels the touch that turns into Android's Back swipe.
    .onFinalize(({ state }) => (state === State.CANCELLED ? pen.onCancel() : pen.onEnd()));
  return Gesture.Simultaneous(pinch, pan, stroke);
}

function ImageStage({ uri, label, pen, renderOverlay }) {
  const [aspectRatio, setAspectRatio] = useState(1);
  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);
  const [stageSize, handleLayout] = useLayoutSize();
  const imageSize = fitSize(aspectRatio, stageSize);
  const zoom = useZoom({ stageSize, imageSize });

  return (
    <View style={layout.fill}>
      <GestureDetector key={pen ? 'pen' : 'view'} gesture={createGesture(zoom, pen)}>
        <View collapsable={false} style={styles.stage} onLayout={handleLayout}>
          <Animated.View style={[styles.nonInteractive, imageSize, zoom.style]}>
            <Image
              source={{ uri }}
              accessible
              accessibilityLabel={label}
              resizeMode="contain"
              // Android otherwise decodes a local file at the view's size, which blurs when zoomed.
              resizeMethod="scale"
              style={[styles.image, imageSize]}
            />
            {renderOverlay?.(imageSize)}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomControls}>
        <IconButton
          icon="remove"
          label="Zoom out"
          isOnDark
          onPress={() => zoom.zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton icon="add" label="Zoom in" isOnDark onPress={() => zoom.zoomBy(ZOOM_STEP)} />
      </View>
    </View>
  );
}

/**
 * Fills its parent with the image at `fileUrl`: pinch, double tap or the buttons zoom, and a drag
 * pans. With `pen`, a one-finger drag draws instead; see DrawingCanvas.
 */
export default function ZoomableImage({ fileUrl, label = 'Photo', ...stageProps }) {
  return (
    <QueryState query={useLocalUri(fileUrl)}>
      {(uri) => <ImageStage key={uri} uri={uri} label={label} {...stageProps} />}
    </QueryState>
  );
}
