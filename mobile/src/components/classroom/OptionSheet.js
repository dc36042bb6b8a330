import ActionSheet from '../ActionSheet';

/** A single choice. `labels` maps each value to its label. */
export default function OptionSheet({ title, labels, value, onChange, onDismiss }) {
  const actions = Object.entries(labels).map(([optionValue, label]) => ({
    label,
    icon: optionValue === value ? 'radio-button-on' : 'radio-button-off',
    onPress: () => onChange(optionValue),
  }));
  return <ActionSheet title={title} actions={actions} onDismiss={onDismiss} />;
}
