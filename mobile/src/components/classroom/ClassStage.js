import { formatCount } from '@frontbench/rules/text';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import styles, { VIDEO_ASPECT_RATIO } from '../../styles/classroom/stageStyles';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/theme';
import Button from '../Button';
import FullScreenButton from './FullScreenButton';
import HandButton from './HandButton';
import MediaFrame from './MediaFrame';

// The height of .board-toolbar in the room page.
const BOARD_TOOLBAR_HEIGHT = 52;
const COLLAPSED_HEIGHT = 120;

/** What needs attention in the panel that full screen hides, or null. */
function describeHiddenActivity({ hands, poll }) {
  if (hands.length > 0) return formatCount(hands.length, 'raised hand');
  return poll?.status === 'open' ? 'See the poll' : null;
}

export default function ClassStage({
  liveClass,
  room,
  fillsHeight,
  isCollapsed,
  isFullScreen,
  onFullScreenChange,
}) {
  const { width } = useWindowDimensions();
  const isDrawing = room.isPresenting && room.source === 'board';
  const toolbarHeight = isDrawing ? BOARD_TOOLBAR_HEIGHT : 0;
  const height = isCollapsed ? COLLAPSED_HEIGHT : width / VIDEO_ASPECT_RATIO + toolbarHeight;
  const activityLabel = describeHiddenActivity(liveClass);

  return (
    <View style={[styles.surface, fillsHeight ? layout.fill : { height }]}>
      {room.url ? (
        <MediaFrame
          ref={room.frameRef}
          url={room.url}
          title="Live class video"
          onMessage={room.handleMessage}
        />
      ) : (
        <ActivityIndicator
          aria-label="Joining"
          size="large"
          color={colors.gold}
          style={styles.spinner}
        />
      )}
      <View style={[styles.actionsOverlay, { bottom: toolbarHeight }]}>
        {isFullScreen && activityLabel !== null && (
          <Button
            variant="gold"
            isCompact
            label={activityLabel}
            onPress={() => onFullScreenChange(false)}
          />
        )}
        {isFullScreen && <HandButton liveClass={liveClass} />}
        <FullScreenButton
          isFullScreen={isFullScreen}
          onChange={onFullScreenChange}
          style={styles.overlayButton}
        />
      </View>
    </View>
  );
}
