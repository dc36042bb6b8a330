import { View } from 'react-native';
import styles from '../styles/components/chatStyles';
import AppText from './AppText';

/** `sender` is own, teacher or other. `children`, such as an image, go above the text. */
export default function ChatBubble({ sender, authorName, text, footnote, children }) {
  return (
    <View style={[styles.bubble, styles[sender]]}>
      {Boolean(authorName) && <AppText variant="caption">{authorName}</AppText>}
      {children}
      {Boolean(text) && <AppText selectable>{text}</AppText>}
      {Boolean(footnote) && (
        <AppText variant="caption" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}
