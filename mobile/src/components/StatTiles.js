import { View } from 'react-native';
import styles from '../styles/components/cardStyles';
import AppText from './AppText';
import Card from './Card';
import { useHasLargeText } from './useHasLargeText';

// A word must fit its tile, which is a third of a phone's width until the tiles wrap.
const MAX_EQUAL_TILE_FONT_SCALE = 1.3;

/** A row of figures. `stats` is `[{ label, value }]`. */
export default function StatTiles({ stats, tone }) {
  const hasLargeText = useHasLargeText();
  const maxFontScale = hasLargeText ? undefined : MAX_EQUAL_TILE_FONT_SCALE;
  return (
    <View style={styles.statRow}>
      {stats.map(({ label, value }) => (
        <Card
          key={label}
          tone={tone}
          style={[styles.statTile, hasLargeText && styles.contentSizedStatTile]}
          accessible
        >
          <AppText variant="title" isCentered maxFontSizeMultiplier={maxFontScale}>
            {value}
          </AppText>
          <AppText variant="caption" isCentered maxFontSizeMultiplier={maxFontScale}>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}
