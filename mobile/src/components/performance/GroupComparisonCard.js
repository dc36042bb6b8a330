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

function ScoreBar({ label, score, maxScore, color }) {
  const fraction = computePercentage(score, maxScore) / 100;
  // Columns that grow with the text keep the three bars on one scale.
  const { fontScale } = useWindowDimensions();
  const scaleColumn = (style) => [style, { minWidth: style.minWidth * fontScale }];
  return (
    <View accessible role="group" aria-label={`${label} ${formatMarks(score)}`} style={layout.row}>
      <AppText numberOfLines={1} style={scaleColumn(styles.barLabel)}>
        {label}
      </AppText>
      <ProgressBar label={label} fraction={fraction} color={color} style={styles.bar} />
      <AppText variant="strong" style={scaleColumn(styles.barValue)}>
        {formatMarks(score)}
      </AppText>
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
