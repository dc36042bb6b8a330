import { MAX_OPTIONS, MIN_OPTIONS, OPTION_LETTERS } from '@frontbench/rules/tests';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import styles from '../../styles/authoring/editorStyles';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import FieldFrame from '../forms/FieldFrame';
import TextBox from '../forms/TextBox';
import IconButton from '../IconButton';
import Touchable from '../Touchable';

function OptionRow({ letter, text, isCorrect, errorMessage, onChangeText, onSelect, onRemove }) {
  return (
    <View>
      <View style={layout.row}>
        <Touchable
          role="radio"
          aria-label={`${letter} is correct`}
          aria-checked={isCorrect}
          style={[styles.keyButton, isCorrect && styles.selectedKeyButton]}
          onPress={onSelect}
        >
          <AppText
            variant="strong"
            color={isCorrect ? colors.white : colors.ink}
            maxFontSizeMultiplier={1.5}
          >
            {letter}
          </AppText>
        </Touchable>
        <TextBox
          label={`Option ${letter}`}
          autoCapitalize="none"
          multiline
          inputStyle={styles.optionInput}
          value={text}
          isInvalid={Boolean(errorMessage)}
          onChangeText={onChangeText}
          style={[layout.fill, isCorrect && styles.correctOptionBox]}
          trailing={
            onRemove && (
              <IconButton
                icon="close"
                label={`Remove option ${letter}`}
                color={colors.inkMuted}
                onPress={onRemove}
              />
            )
          }
        />
      </View>
      {Boolean(errorMessage) && (
        <AppText variant="caption" role="alert" color={colors.danger} style={styles.optionError}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

/** The `options` and `correctIndex` fields. While `isLocked`, the number of options is fixed. */
export default function OptionFields({ form: { control }, isLocked }) {
  const { field: optionsField, fieldState: optionsState } = useController({
    control,
    name: 'options',
  });
  const { field: keyField, fieldState: keyState } = useController({
    control,
    name: 'correctIndex',
  });
  const options = optionsField.value;
  const correctIndex = keyField.value;
  const canRemove = !isLocked && options.length > MIN_OPTIONS;

  function changeOption(changedIndex, text) {
    optionsField.onChange(options.map((option, index) => (index === changedIndex ? text : option)));
  }

  function removeOption(removedIndex) {
    optionsField.onChange(options.filter((_, index) => index !== removedIndex));
    if (correctIndex === removedIndex) keyField.onChange(null);
    else if (correctIndex > removedIndex) keyField.onChange(correctIndex - 1);
  }

  return (
    <FieldFrame label="Options" errorMessage={keyState.error?.message}>
      <AppText variant="caption">Tap the letter of the correct one.</AppText>
      {options.map((text, index) => (
        <OptionRow
          key={OPTION_LETTERS[index]}
          letter={OPTION_LETTERS[index]}
          text={text}
          isCorrect={index === correctIndex}
          errorMessage={optionsState.error?.[index]?.message}
          onChangeText={(newText) => changeOption(index, newText)}
          onSelect={() => keyField.onChange(index)}
          onRemove={canRemove && (() => removeOption(index))}
        />
      ))}
      {!isLocked && options.length < MAX_OPTIONS && (
        <Button
          variant="text"
          isCompact
          icon="add"
          label="Add option"
          style={styles.inlineButton}
          onPress={() => optionsField.onChange([...options, ''])}
        />
      )}
    </FieldFrame>
  );
}
