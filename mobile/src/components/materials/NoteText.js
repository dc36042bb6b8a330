import { createContext, useContext, useMemo } from 'react';
import { Linking, ScrollView, Text, View } from 'react-native';
import { layout } from '../../styles/layout';
import styles from '../../styles/materials/noteStyles';
import AppText from '../AppText';
import FormulaFlow from '../questions/FormulaFlow';
import { parseNote } from './parseNote';

const INVISIBLE_BLOCK_TYPES = ['space', 'def', 'checkbox'];
const NoteContext = createContext(null);

function InlineText({ token, style, ...textProps }) {
  const { toSegments, outlines } = useContext(NoteContext);
  const segments = toSegments(token.tokens ?? [token]).map(({ url, ...segment }) => ({
    ...segment,
    onPress: url ? () => Linking.openURL(url) : undefined,
  }));
  const textStyle = [styles.paragraph, style];
  if (segments.some((segment) => segment.drawing)) {
    return <FormulaFlow segments={segments} outlines={outlines} style={textStyle} />;
  }
  return (
    <AppText selectable style={textStyle} {...textProps}>
      {segments.map(({ text, style: segmentStyle, onPress }, index) => (
        <Text key={index} role={onPress && 'link'} style={segmentStyle} onPress={onPress}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}

function ListBlock({ token: { items, ordered, start } }) {
  return (
    <View style={layout.tightStack}>
      {items.map((item, index) => (
        <View key={index} style={styles.listItem}>
          <AppText style={[styles.paragraph, styles.listMarker]}>
            {ordered ? `${start + index}.` : '•'}
          </AppText>
          <Blocks tokens={item.tokens} style={[layout.fill, layout.tightStack]} />
        </View>
      ))}
    </View>
  );
}

function TableBlock({ token: { header, rows } }) {
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.table}>
      {[header, ...rows].map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.tableRow, cells === header && styles.tableHeader]}>
          {cells.map((cell, columnIndex) => (
            <View key={columnIndex} style={styles.tableCell}>
              <InlineText token={cell} style={cells === header && styles.bold} />
            </View>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

function Block({ token }) {
  switch (token.type) {
    case 'heading': {
      const style = token.depth <= 2 ? styles.heading : styles.subheading;
      return <InlineText token={token} style={style} role="heading" aria-level={2} />;
    }
    case 'list':
      return <ListBlock token={token} />;
    case 'table':
      return <TableBlock token={token} />;
    case 'blockquote':
      return <Blocks tokens={token.tokens} style={styles.callout} />;
    case 'code':
      return <InlineText token={token} style={[styles.code, styles.codeBlock]} />;
    case 'hr':
      return <View style={styles.rule} />;
    default:
      return <InlineText token={token} />;
  }
}

function Blocks({ tokens, style }) {
  return (
    <View style={style}>
      {tokens
        .filter(({ type }) => !INVISIBLE_BLOCK_TYPES.includes(type))
        .map((token, index) => (
          <Block key={index} token={token} />
        ))}
    </View>
  );
}

/** Shows the Markdown `body` of a note, with its `formulae`. */
export default function NoteText({ body, formulae }) {
  const note = useMemo(
    () => ({ ...parseNote(body, formulae), outlines: formulae?.outlines }),
    [body, formulae],
  );
  return (
    <NoteContext value={note}>
      <Blocks tokens={note.blocks} style={layout.stack} />
    </NoteContext>
  );
}
