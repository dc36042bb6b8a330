import { View } from 'react-native';
import styles from '../../styles/authoring/editorStyles';
import Card from '../Card';
import DateTimeField from '../forms/DateTimeField';
import NumberField from '../forms/NumberField';
import TextField from '../forms/TextField';

export default function TestDetailsCard({ form, isLocked }) {
  return (
    <Card>
      <TextField form={form} name="title" label="Title" placeholder="For example, Weekly mock 8" />
      <View style={styles.fieldPair}>
        {!isLocked && (
          <View style={styles.dateField}>
            <DateTimeField form={form} name="opensAt" label="Opens" />
          </View>
        )}
        <View style={styles.dateField}>
          <DateTimeField form={form} name="closesAt" label="Closes" />
        </View>
      </View>
      <NumberField form={form} name="durationMin" label="Minutes for each student" />
    </Card>
  );
}
