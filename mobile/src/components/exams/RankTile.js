import { View } from 'react-native';
import styles from '../../styles/exams/chartStyles';
import { tones } from '../../styles/theme';
import AppText from '../AppText';

const LAST_HIGHLIGHTED_RANK = 3;

/** `rank` is null until the test closes. */
export default function RankTile({ rank }) {
  const isHighlighted = rank !== null && rank <= LAST_HIGHLIGHTED_RANK;
  const { background, foreground } = tones[isHighlighted ? 'gold' : 'success'];
  return (
    <View
      accessible
      role="img"
      aria-label={rank === null ? 'Not ranked yet' : `Rank ${rank}`}
      style={[styles.rankTile, { backgroundColor: background }]}
    >
      <AppText variant="strong" color={foreground}>
        {rank ?? '–'}
      </AppText>
    </View>
  );
}
