import { View } from 'react-native';
import styles from '../styles/components/cardStyles';
import { layout } from '../styles/layout';
import AppText from './AppText';

export default function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <View style={layout.spreadRow}>
        <AppText variant="heading" role="heading" aria-level={2} style={layout.shrink}>
          {title}
        </AppText>
        {Boolean(action) && <View style={styles.sectionAction}>{action}</View>}
      </View>
      {children}
    </View>
  );
}
