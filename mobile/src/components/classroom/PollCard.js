import { POLL_OPTIONS } from '@frontbench/rules/classroom';
import { formatCount, joinDetails } from '@frontbench/rules/text';
import { sum } from 'es-toolkit/math';
import { View } from 'react-native';
import styles from '../../styles/classroom/pollStyles';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Touchable from '../Touchable';

/** `percent` is null while the results are hidden. */
function PollOption({ letter, percent, isSelected, isDisabled, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-label={percent === null ? letter : `${letter}, ${percent}%`}
      aria-checked={isSelected}
      disabled={isDisabled}
      style={[styles.option, isSelected && styles.selectedOption]}
      onPress={onPress}
    >
      <View style={[styles.resultBar, { height: `${percent ?? 0}%` }]} />
      <AppText variant="heading">{letter}</AppText>
      {percent !== null && (
        <AppText variant="label" maxFontSizeMultiplier={1.5}>
          {percent}%
        </AppText>
      )}
    </Touchable>
  );
}

export default function PollCard({ liveClass, isTeacher }) {
  const { poll, ownVote, isJoined, castVote, sendCommand } = liveClass;
  const isOpen = poll.status === 'open';
  const selectedIndex = ownVote?.pollId === poll.id ? ownVote.optionIndex : null;
  // A student answers before seeing what the others chose.
  const showsResults = isTeacher || !isOpen || selectedIndex !== null;
  const voteCount = sum(poll.voteCounts);
  const getPercent = (index) => Math.round((100 * poll.voteCounts[index]) / Math.max(voteCount, 1));

  return (
    <Card tone="cream" style={styles.card}>
      <View style={layout.row}>
        <View style={layout.fill}>
          {/* The teacher wrote the question, and needs the space for the raised hands below. */}
          <AppText
            variant="strong"
            numberOfLines={isTeacher ? 1 : undefined}
            maxFontSizeMultiplier={1.4}
          >
            {poll.question || 'Quick poll'}
          </AppText>
          <AppText variant="caption">
            {showsResults
              ? joinDetails(formatCount(voteCount, 'answer'), !isOpen && 'Closed')
              : 'Choose your answer'}
          </AppText>
        </View>
        {isTeacher && (
          <Button
            variant="text"
            isCompact
            label={isOpen ? 'Close poll' : 'Hide poll'}
            maxFontSizeMultiplier={1.2}
            isDisabled={!isJoined}
            onPress={() => sendCommand(isOpen ? 'poll:close' : 'poll:hide', { pollId: poll.id })}
          />
        )}
      </View>
      <View role="radiogroup" aria-label="Poll answers" style={layout.row}>
        {POLL_OPTIONS.map((letter, optionIndex) => (
          <PollOption
            key={letter}
            letter={letter}
            percent={showsResults ? getPercent(optionIndex) : null}
            isSelected={optionIndex === selectedIndex}
            isDisabled={isTeacher || !isOpen || !isJoined}
            onPress={() => castVote({ pollId: poll.id, optionIndex })}
          />
        ))}
      </View>
    </Card>
  );
}
