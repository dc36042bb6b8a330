import { formatOrdinal } from '@frontbench/rules/text';
import { partition } from 'es-toolkit/array';
import { View } from 'react-native';
import styles from '../../styles/classroom/roomStyles';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/theme';
import ActionMenu from '../ActionMenu';
import AppText from '../AppText';
import Button from '../Button';
import IconButton from '../IconButton';
import RowGroup from '../RowGroup';
import { createRemoveStudentAction } from './removeStudentAction';

const MAX_VISIBLE_HANDS = 30;

function HandRow({ hand, caption, sendCommand }) {
  const { studentId, studentName } = hand;
  const isSpeaking = hand.state === 'allowed';
  return (
    <View style={styles.handRow}>
      <View style={styles.handDetails}>
        <AppText variant="strong" numberOfLines={1}>
          {studentName}
        </AppText>
        <AppText variant="caption" color={isSpeaking && colors.boardLight}>
          {caption}
        </AppText>
      </View>
      <Button
        variant={isSpeaking ? 'gold' : 'primary'}
        isCompact
        label={isSpeaking ? 'Mute' : 'Allow'}
        maxFontSizeMultiplier={1.2}
        onPress={() => sendCommand(isSpeaking ? 'hand:mute' : 'hand:allow', { studentId })}
      />
      <IconButton
        icon="close"
        label={`Dismiss ${studentName}`}
        onPress={() => sendCommand('hand:dismiss', { studentId })}
      />
      <ActionMenu
        title={studentName}
        actions={[createRemoveStudentAction(sendCommand, studentId, studentName)]}
      />
    </View>
  );
}

export default function HandQueue({ liveClass }) {
  const { hands, sendCommand } = liveClass;
  const [speakers, waitingHands] = partition(hands, ({ state }) => state === 'allowed');
  const renderHand = (hand, caption) => (
    <HandRow key={hand.id} hand={hand} caption={caption} sendCommand={sendCommand} />
  );
  return (
    <View style={layout.tightStack}>
      <AppText
        variant="strong"
        role="heading"
        aria-level={2}
        aria-live="polite"
        color={colors.board}
      >
        Raised hands ({hands.length})
      </AppText>
      <RowGroup>
        {speakers.map((hand) => renderHand(hand, 'Speaking'))}
        {waitingHands
          .slice(0, MAX_VISIBLE_HANDS)
          .map((hand, index) => renderHand(hand, `${formatOrdinal(index + 1)} in line`))}
      </RowGroup>
    </View>
  );
}
