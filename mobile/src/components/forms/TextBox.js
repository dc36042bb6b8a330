import { useState } from 'react';
import { TextInput, View } from 'react-native';
import styles from '../../styles/components/formStyles';
import { colors } from '../../styles/theme';
import Icon from '../Icon';

/** A bare text input, for search boxes and message composers. Forms use TextField. */
export default function TextBox({
  label,
  icon,
  trailing,
  isInvalid,
  isRound,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.inputBox,
        isRound && styles.roundInputBox,
        isFocused && styles.focusedInputBox,
        isInvalid && styles.invalidInputBox,
        style,
      ]}
    >
      {icon && <Icon name={icon} color={colors.inkMuted} style={styles.leadingIcon} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.inkMuted}
        style={[
          styles.input,
          inputProps.multiline && !isRound && styles.multilineInput,
          inputStyle,
        ]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
