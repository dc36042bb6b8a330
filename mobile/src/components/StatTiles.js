import { View } from 'react-native';
import styles from '../styles/components/cardStyles';
import AppText from './AppText';
import Card from './Card';

/** A row of figures. `stats` is `[{ label, value }]`. */
export default function StatTiles({ stats, tone }) {
  return (
    <View style={styles.statRow}>
      {stats.map(({ label, value }) => (
        <Card key={label} tone={tone} style={styles.statTile} accessible>
          <AppText variant="title" isCentered>
            {value}
          </AppText>
          <AppText variant="caption" isCentered>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}
