import { useRef } from 'react';
import { Image, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import styles from '../../styles/photos/cropStyles';
import stageStyles from '../../styles/photos/stageStyles';
import { dragCrop, findDraggedEdges, rotateSize, toPixelRectangle } from './cropGeometry';
import { useLayoutSize } from './useLayoutSize';
import { fitSize } from './zoomGeometry';

// Keeps the handles out of the screen's edges, where a swipe means Back.
const STAGE_MARGIN = 32;
const HANDLE_NAMES = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];

function CropFrame({ crop, imageSize }) {
  const { originX, originY, width, height } = toPixelRectangle(crop, imageSize);
  const maskWidths = {
    borderLeftWidth: originX,
    borderTopWidth: originY,
    borderRightWidth: Math.max(0, imageSize.width - originX - width),
    borderBottomWidth: Math.max(0, imageSize.height - originY - height),
  };
  return (
    <>
      <View style={[styles.mask, imageSize, maskWidths]} />
      <View
        testID="crop-frame"
        style={[styles.frame, { left: originX, top: originY, width, height }]}
      >
        {HANDLE_NAMES.map((name) => (
          <View key={name} style={[styles.handle, styles[name]]} />
        ))}
      </View>
    </>
  );
}

/** Shows `photo` rotated, under a frame whose corners, edges and interior can be dragged. */
export default function CropStage({ photo, quarterTurns, crop, onCropChange }) {
  const [stageSize, handleLayout] = useLayoutSize();
  const dragRef = useRef(null);
  const rotatedSize = rotateSize(photo, quarterTurns);
  const imageSize = fitSize(rotatedSize.width / rotatedSize.height, {
    width: Math.max(0, stageSize.width - 2 * STAGE_MARGIN),
    height: Math.max(0, stageSize.height - 2 * STAGE_MARGIN),
  });

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      const imagePoint = {
        x: x - (stageSize.width - imageSize.width) / 2,
        y: y - (stageSize.height - imageSize.height) / 2,
      };
      dragRef.current = { x, y, crop, edges: findDraggedEdges(crop, imagePoint, imageSize) };
    })
    .onUpdate(({ x, y }) => {
      const start = dragRef.current;
      const deltaX = (x - start.x) / imageSize.width;
      const deltaY = (y - start.y) / imageSize.height;
      onCropChange(dragCrop(start.crop, start.edges, deltaX, deltaY));
    });

  const rotation = { transform: [{ rotate: `${quarterTurns * 90}deg` }] };
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={stageStyles.stage} onLayout={handleLayout}>
        <View style={[stageStyles.nonInteractive, styles.imageBox, imageSize]}>
          <Image
            source={{ uri: photo.uri }}
            accessible
            accessibilityLabel="Photo to crop"
            style={[stageStyles.image, rotateSize(imageSize, quarterTurns), rotation]}
          />
          <CropFrame crop={crop} imageSize={imageSize} />
        </View>
      </View>
    </GestureDetector>
  );
}
