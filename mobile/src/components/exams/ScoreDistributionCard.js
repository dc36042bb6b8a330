import { formatMarks } from '@frontbench/rules/scoring';
import { formatCount } from '@frontbench/rules/text';
import { View } from 'react-native';
import styles, { HISTOGRAM_HEIGHT } from '../../styles/exams/chartStyles';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Card from '../Card';

export default function ScoreDistributionCard({ report: { distribution, average, top } }) {
  const largestCount = Math.max(...distribution, 1);
  const bucketPercent = 100 / distribution.length;
  return (
    <Card>
      <View style={layout.spreadRow}>
        <AppText variant="strong" role="heading" aria-level={2}>
          Scores
        </AppText>
        <AppText variant="caption">
          Average {formatMarks(average)} · Top {formatMarks(top)}
        </AppText>
      </View>
      <View style={layout.tightStack}>
        <View style={styles.histogram}>
          {distribution.map((count, index) => (
            <View
              key={index}
              accessible
              role="img"
              aria-label={`${index * bucketPercent} to ${(index + 1) * bucketPercent}%: ${formatCount(count, 'student')}`}
              style={layout.fill}
            >
              {count > 0 && (
                <AppText variant="label" isCentered maxFontSizeMultiplier={1.2}>
                  {count}
                </AppText>
              )}
              <View
                style={[styles.histogramBar, { height: (HISTOGRAM_HEIGHT * count) / largestCount }]}
              />
            </View>
          ))}
        </View>
        <View aria-hidden style={layout.spreadRow}>
          <AppText variant="caption">0%</AppText>
          <AppText variant="caption">50%</AppText>
          <AppText variant="caption">100%</AppText>
        </View>
      </View>
    </Card>
  );
}
