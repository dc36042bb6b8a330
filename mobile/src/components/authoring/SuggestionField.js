import { useController } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { layout } from '../../styles/layout';
import Chip from '../Chip';
import TextField from '../forms/TextField';

const MAX_VISIBLE_SUGGESTIONS = 12;

/** A text field that offers the `suggestions` which contain what has been typed. */
export default function SuggestionField({ form, name, suggestions = [], ...fieldProps }) {
  const { field } = useController({ control: form.control, name });
  const text = field.value ?? '';
  const matches = suggestions
    .filter((suggestion) => suggestion.toLowerCase().includes(text.trim().toLowerCase()))
    .filter((suggestion) => suggestion !== text)
    .slice(0, MAX_VISIBLE_SUGGESTIONS);
  return (
    <View style={layout.stack}>
      <TextField form={form} name={name} {...fieldProps} />
      {matches.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={layout.row}
        >
          {matches.map((match) => (
            <Chip key={match} role="button" label={match} onPress={() => field.onChange(match)} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
