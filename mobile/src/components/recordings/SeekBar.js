import { SKIP_SECONDS } from '@frontbench/rules/recordings';
import { formatClockDuration } from '@frontbench/rules/text';
import { clamp } from 'es-toolkit/math';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import styles from '../../styles/classroom/playerStyles';
import { colors } from '../../styles/theme';
import AppText from '../AppText';

// By screen reader action on a phone, and by key in a browser.
const STEP_COUNTS = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
  Home: -Infinity,
  End: Infinity,
};

function TimeLabel({ seconds }) {
  return (
    <AppText
      variant="caption"
      color={colors.inkOnDark}
      maxFontSizeMultiplier={1.3}
      style={styles.time}
    >
      {formatClockDuration(seconds)}
    </AppText>
  );
}

/** Seeks once, when the finger lifts, so that a drag does not download every point it passes. */
export default function SeekBar({ seconds, durationSeconds, onSeek, style }) {
  const [width, setWidth] = useState(1);
  const [draggedSeconds, setDraggedSeconds] = useState(null);
  const leftEdgeRef = useRef(0);
  const shownSeconds = Math.min(draggedSeconds ?? seconds, durationSeconds);
  const offset = `${(100 * shownSeconds) / durationSeconds}%`;

  function getTouchedSeconds({ nativeEvent }) {
    return Math.round(
      clamp((nativeEvent.pageX - leftEdgeRef.current) / width, 0, 1) * durationSeconds,
    );
  }

  function stepPosition(inputName) {
    if (inputName in STEP_COUNTS) onSeek(seconds + STEP_COUNTS[inputName] * SKIP_SECONDS);
  }

  return (
    <View style={[styles.timeline, style]}>
      <TimeLabel seconds={shownSeconds} />
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={durationSeconds}
        aria-valuenow={Math.floor(shownSeconds)}
        aria-valuetext={formatClockDuration(shownSeconds)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => stepPosition(nativeEvent.actionName)}
        onKeyDown={({ nativeEvent }) => stepPosition(nativeEvent.key)}
        style={styles.seekBar}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          leftEdgeRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
          setDraggedSeconds(getTouchedSeconds(event));
        }}
        onResponderMove={(event) => setDraggedSeconds(getTouchedSeconds(event))}
        onResponderRelease={(event) => {
          setDraggedSeconds(null);
          onSeek(getTouchedSeconds(event));
        }}
        onResponderTerminate={() => setDraggedSeconds(null)}
      >
        <View style={styles.seekTrack}>
          <View style={[styles.seekFill, { width: offset }]} />
          <View style={[styles.seekThumb, { left: offset }]} />
        </View>
      </View>
      <TimeLabel seconds={durationSeconds} />
    </View>
  );
}
