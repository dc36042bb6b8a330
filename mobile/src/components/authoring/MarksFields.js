import { View } from 'react-native';
import styles from '../../styles/authoring/editorStyles';
import NumberField from '../forms/NumberField';

export default function MarksFields({ form }) {
  return (
    <View style={styles.fieldPair}>
      <NumberField form={form} name="marks" label="Marks" style={styles.pairedField} />
      <NumberField
        form={form}
        name="negativeMarks"
        label="Negative marks"
        allowsDecimals
        style={styles.pairedField}
      />
    </View>
  );
}
