import { formatCount, joinDetails } from '@frontbench/rules/text';
import { View } from 'react-native';
import { useSyncError } from '../../api/attemptSync';
import { useIsOnline } from '../../api/hooks';
import styles, { MAX_CONTROL_FONT_SCALE } from '../../styles/exams/attemptStyles';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Icon from '../Icon';

function describeSaveState({ unsavedIndexes }, canReachServer) {
  if (unsavedIndexes.length === 0) return { icon: 'cloud-done-outline', text: 'All answers saved' };
  if (canReachServer) return { icon: 'cloud-upload-outline', text: 'Saving…' };
  const answerCount = formatCount(unsavedIndexes.length, 'answer');
  return { icon: 'phone-portrait-outline', text: `${answerCount} saved on this device only` };
}

export default function SaveState({ attempt }) {
  const syncError = useSyncError(attempt);
  const { icon, text } = describeSaveState(attempt, useIsOnline() && !syncError);
  const imageCount = attempt.missingImageUrls.length;
  return (
    <View style={[layout.row, styles.saveState]}>
      <Icon name={icon} size={16} color={colors.inkMuted} />
      <AppText
        variant="caption"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={layout.shrink}
      >
        {joinDetails(text, imageCount > 0 && `${formatCount(imageCount, 'picture')} to download`)}
      </AppText>
    </View>
  );
}
