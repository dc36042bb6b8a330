import { View } from 'react-native';
import styles from '../../styles/classroom/roomStyles';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Button from '../Button';
import Dialog from '../Dialog';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** A single choice. `labels` maps each value to its label. */
export default function OptionSheet({ title, labels, value, onChange, onDismiss }) {
  function chooseOption(optionValue) {
    onDismiss();
    onChange(optionValue);
  }

  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={<Button variant="text" label="Close" onPress={onDismiss} />}
    >
      <View role="radiogroup" aria-label={title}>
        {Object.entries(labels).map(([optionValue, label]) => (
          <Touchable
            key={optionValue}
            role="radio"
            aria-checked={optionValue === value}
            style={styles.option}
            onPress={() => chooseOption(optionValue)}
          >
            <Icon name={optionValue === value ? 'radio-button-on' : 'radio-button-off'} size={24} />
            <AppText style={layout.fill}>{label}</AppText>
          </Touchable>
        ))}
      </View>
    </Dialog>
  );
}
