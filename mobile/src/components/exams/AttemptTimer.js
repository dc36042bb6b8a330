import { MINUTE_MS, SECOND_MS } from '@frontbench/rules/dates';
import { formatClockDuration } from '@frontbench/rules/text';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { checkpointAttempts, getRemainingMs } from '../../stores/attemptStore';
import styles, { MAX_CONTROL_FONT_SCALE } from '../../styles/exams/attemptStyles';
import { tones } from '../../styles/theme';
import AppText from '../AppText';
import Icon from '../Icon';

// Shorter than a second, so that the display never skips one.
const RENDER_INTERVAL_MS = 500;

export default function AttemptTimer({ attempt }) {
  useNow(RENDER_INTERVAL_MS);
  const remainingMs = getRemainingMs(attempt);
  const hasExpired = remainingMs === 0;
  useEffect(() => {
    if (hasExpired) checkpointAttempts();
  }, [hasExpired]);

  const { background, foreground } = tones[remainingMs < MINUTE_MS ? 'live' : 'gold'];
  const timeLeft = formatClockDuration(Math.ceil(remainingMs / SECOND_MS));
  return (
    <View
      accessible
      role="timer"
      aria-label={`Time left ${timeLeft}`}
      style={[styles.timer, { backgroundColor: background }]}
    >
      <Icon name="timer-outline" size={17} color={foreground} />
      <AppText
        variant="strong"
        color={foreground}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.timerText}
      >
        {timeLeft}
      </AppText>
    </View>
  );
}
