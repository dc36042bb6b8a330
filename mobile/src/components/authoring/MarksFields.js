import { View } from 'react-native';
import styles from '../../styles/authoring/editorStyles';
import NumberField from '../forms/NumberField';
import { useHasLargeText } from '../useHasLargeText';

export default function MarksFields({ form }) {
  const fieldStyle = useHasLargeText() ? styles.fullWidthField : styles.pairedField;
  return (
    <View style={styles.fieldPair}>
      <NumberField form={form} name="marks" label="Marks" style={fieldStyle} />
      <NumberField
        form={form}
        name="negativeMarks"
        label="Negative marks"
        allowsDecimals
        style={fieldStyle}
      />
    </View>
  );
}
