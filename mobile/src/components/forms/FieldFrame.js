import { View } from 'react-native';
import styles from '../../styles/components/formStyles';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import { useScreenReaderAlert } from '../useScreenReaderAlert';

/** The label above a control, and its error message or hint below. */
export default function FieldFrame({ label, hint, errorMessage, style, children }) {
  useScreenReaderAlert(errorMessage);
  return (
    <View style={[styles.field, style]}>
      <AppText variant="strong" style={styles.label}>
        {label}
      </AppText>
      {children}
      {Boolean(errorMessage) && (
        <AppText variant="caption" role="alert" color={colors.danger}>
          {errorMessage}
        </AppText>
      )}
      {Boolean(hint) && !errorMessage && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}
