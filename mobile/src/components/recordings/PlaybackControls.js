import { SKIP_SECONDS } from '@frontbench/rules/recordings';
import { View } from 'react-native';
import styles from '../../styles/classroom/playerStyles';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import SeekBar from './SeekBar';

function TextControl({ label, text, onPress }) {
  return (
    <Touchable aria-label={label} style={styles.textButton} onPress={onPress}>
      <AppText variant="strong" color={colors.goldOnDark} maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </Touchable>
  );
}

/** `isInline` puts everything on one line, for a landscape screen. `children` follow the buttons. */
export default function PlaybackControls({ playback, isInline, children }) {
  const { seconds, durationSeconds, isPlaying, rate, seekTo } = playback;
  return (
    <View style={[styles.controls, isInline && styles.inlineControls]}>
      <SeekBar
        seconds={seconds}
        durationSeconds={durationSeconds}
        onSeek={seekTo}
        style={isInline && layout.fill}
      />
      <View style={styles.buttons}>
        <TextControl label={`Speed ${rate}×`} text={`${rate}×`} onPress={playback.cycleRate} />
        <TextControl
          label={`Back ${SKIP_SECONDS} seconds`}
          text={`−${SKIP_SECONDS} s`}
          onPress={() => seekTo(seconds - SKIP_SECONDS)}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          requiresNetwork
          isDisabled={playback.hasFailed}
          style={styles.playButton}
          onPress={playback.togglePlaying}
        />
        <TextControl
          label={`Forward ${SKIP_SECONDS} seconds`}
          text={`+${SKIP_SECONDS} s`}
          onPress={() => seekTo(seconds + SKIP_SECONDS)}
        />
        {children}
      </View>
    </View>
  );
}
