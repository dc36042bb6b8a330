import { View } from 'react-native';
import styles from '../styles/components/cardStyles';
import AppText from './AppText';
import Card from './Card';

// A one-word label must fit a third of a phone's width.
const MAX_FONT_SCALE = 1.3;

/** A row of figures. `stats` is `[{ label, value }]`. */
export default function StatTiles({ stats, tone }) {
  return (
    <View style={styles.statRow}>
      {stats.map(({ label, value }) => (
        <Card key={label} tone={tone} style={styles.statTile} accessible>
          <AppText variant="title" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {value}
          </AppText>
          <AppText variant="caption" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}
