import { MIN_PEER_ATTEMPTS } from '@frontbench/rules/groups';
import { computePercentage, formatMarks } from '@frontbench/rules/scoring';
import { useWindowDimensions, View } from 'react-native';
import styles from '../../styles/exams/chartStyles';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import ProgressBar from '../ProgressBar';
import { useHasLargeText } from '../useHasLargeText';

function ScoreBar({ label, score, maxScore, color }) {
  const hasLargeText = useHasLargeText();
  const { fontScale } = useWindowDimensions();
  // Columns that grow with the text keep the three bars on one scale.
  const labelColumn = [styles.barLabel, { width: styles.barLabel.minWidth * fontScale }];
  const valueColumn = [styles.barValue, { minWidth: styles.barValue.minWidth * fontScale }];
  const bar = (
    <ProgressBar
      label={label}
      fraction={computePercentage(score, maxScore) / 100}
      color={color}
      style={!hasLargeText && styles.bar}
    />
  );
  return (
    <View accessible role="group" aria-label={`${label} ${formatMarks(score)}`}>
      <View style={layout.row}>
        <AppText numberOfLines={1} style={hasLargeText ? layout.fill : labelColumn}>
          {label}
        </AppText>
        {!hasLargeText && bar}
        <AppText variant="strong" style={valueColumn}>
          {formatMarks(score)}
        </AppText>
      </View>
      {hasLargeText && bar}
    </View>
  );
}

export default function GroupComparisonCard({
  title,
  result,
  group,
  studentLabel = 'You',
  children,
}) {
  const { score, maxScore, rank } = result;
  const hasFigures = group.average !== null;
  return (
    <Card>
      <View style={layout.spreadRow}>
        <AppText variant="strong" role="heading" aria-level={2} style={layout.shrink}>
          {title}
        </AppText>
        {hasFigures && rank === null && <Badge tone="warning" label="Provisional" />}
      </View>
      {hasFigures ? (
        <View style={layout.tightStack}>
          <ScoreBar label={studentLabel} score={score} maxScore={maxScore} />
          <ScoreBar label="Average" score={group.average} maxScore={maxScore} color={colors.gold} />
          <ScoreBar label="Top" score={group.top} maxScore={maxScore} color={colors.board} />
        </View>
      ) : (
        <View>
          <AppText>Not enough peers yet</AppText>
          <AppText variant="caption">
            The average and top score appear once {MIN_PEER_ATTEMPTS} in the group have submitted.
          </AppText>
        </View>
      )}
      {hasFigures && children}
    </Card>
  );
}
