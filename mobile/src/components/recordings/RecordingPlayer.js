import { joinDetails } from '@frontbench/rules/text';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useFullScreen } from '../../device/useFullScreen';
import { useDateFormat } from '../../hooks/useDateFormat';
import styles from '../../styles/classroom/playerStyles';
import { VIDEO_ASPECT_RATIO } from '../../styles/classroom/stageStyles';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import FullScreenButton from '../classroom/FullScreenButton';
import SwitchRow from '../forms/SwitchRow';
import Screen from '../Screen';
import PlaybackControls from './PlaybackControls';
import PlayerStage from './PlayerStage';
import { usePlayback } from './usePlayback';

export default function RecordingPlayer({ session, linksQuery, savedSeconds, mode, onModeChange }) {
  const playback = usePlayback(session.id, linksQuery, savedSeconds);
  const [isFullScreen, setIsFullScreen] = useFullScreen();
  const { width, height } = useWindowDimensions();
  const { formatLongDate } = useDateFormat();
  const hasAudio = linksQuery.data.audioUrl !== null;
  const isListening = hasAudio && mode === 'listen';
  const isLandscape = width > height;
  const fillsScreen = isLandscape || isFullScreen;
  const toggleMode = () => onModeChange(isListening ? 'watch' : 'listen');

  return (
    <Screen
      title={session.title}
      isScrollable={false}
      isFullWidth
      isHeaderHidden={isFullScreen}
      headerActions={
        hasAudio &&
        isLandscape && (
          <Button
            variant="header"
            icon={isListening ? 'videocam-outline' : 'headset-outline'}
            label={isListening ? 'Watch' : 'Listen only'}
            onPress={toggleMode}
          />
        )
      }
    >
      <View
        style={[styles.player, fillsScreen ? layout.fill : { aspectRatio: VIDEO_ASPECT_RATIO }]}
      >
        <PlayerStage
          session={session}
          linksQuery={linksQuery}
          playback={playback}
          isListening={isListening}
        />
      </View>
      <PlaybackControls playback={playback} isInline={isLandscape}>
        <FullScreenButton
          isFullScreen={isFullScreen}
          onChange={setIsFullScreen}
          style={styles.textButton}
        />
      </PlaybackControls>
      {!fillsScreen && (
        <ScrollView contentContainerStyle={styles.details}>
          <View>
            <AppText variant="heading">
              {joinDetails(session.courseTitle, session.batchName)}
            </AppText>
            <AppText variant="caption">Taught on {formatLongDate(session.startAt)}</AppText>
          </View>
          {hasAudio && (
            <Card>
              <SwitchRow
                label="Listen only"
                hint="Uses far less data, and keeps your place."
                value={isListening}
                onChange={toggleMode}
              />
            </Card>
          )}
        </ScrollView>
      )}
    </Screen>
  );
}
