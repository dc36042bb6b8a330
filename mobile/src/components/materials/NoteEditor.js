import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { useFormulaPreview } from '../../api/authoring';
import { layout } from '../../styles/layout';
import styles from '../../styles/materials/noteStyles';
import FormulaHelp from '../authoring/FormulaHelp';
import { useTextSelection } from '../authoring/useTextSelection';
import Button from '../Button';
import Card from '../Card';
import Chip from '../Chip';
import TextField from '../forms/TextField';
import Notice from '../Notice';
import NoteText from './NoteText';

function wrapSelection(marker) {
  // Markdown ignores a marker that has a space on its inner side.
  const wrapText = (text) => text.replace(/\S(.*\S)?/g, (words) => marker + words + marker);
  return ({ before, selected, after }) => before + wrapText(selected || 'text') + after;
}

function prefixLines(prefix) {
  return ({ before, selected, after }) => {
    const lineStart = before.lastIndexOf('\n') + 1;
    const lines = (before.slice(lineStart) + selected).split('\n');
    return before.slice(0, lineStart) + lines.map((line) => prefix + line).join('\n') + after;
  };
}

const FORMATS = {
  Heading: prefixLines('## '),
  Bold: wrapSelection('**'),
  Italic: wrapSelection('*'),
  List: prefixLines('- '),
  Steps: prefixLines('1. '),
  'Key point': prefixLines('> '),
};

function NotePreview({ form }) {
  const body = useWatch({ control: form.control, name: 'body' });
  const { formulae, problems } = useFormulaPreview([body]);
  return (
    <Card>
      {problems.map((problem) => (
        <Notice key={problem} message={problem} />
      ))}
      <NoteText body={body || 'Nothing to show yet.'} formulae={formulae} />
    </Card>
  );
}

/** The `body` field of a note, with formatting buttons and a preview. */
export default function NoteEditor({ form }) {
  const [showsPreview, setShowsPreview] = useState(false);
  const { onSelectionChange, editText, insertText } = useTextSelection(form, 'body');
  return (
    <View style={layout.stack}>
      <TextField
        form={form}
        name="body"
        label="Note"
        multiline
        inputStyle={styles.input}
        onSelectionChange={onSelectionChange}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={layout.row}
      >
        {Object.entries(FORMATS).map(([label, edit]) => (
          <Chip key={label} role="button" label={label} onPress={() => editText(edit)} />
        ))}
      </ScrollView>
      <View style={layout.wrappingRow}>
        <FormulaHelp onInsert={insertText} />
        <Button
          variant="text"
          isCompact
          icon={showsPreview ? 'eye-off-outline' : 'eye-outline'}
          label={showsPreview ? 'Hide preview' : 'Preview'}
          onPress={() => setShowsPreview(!showsPreview)}
        />
      </View>
      {showsPreview && <NotePreview form={form} />}
    </View>
  );
}
