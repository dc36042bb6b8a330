import { useState } from 'react';
import { View } from 'react-native';
import { useFormulaPreview } from '../../api/authoring';
import styles from '../../styles/authoring/editorStyles';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Button from '../Button';
import Dialog from '../Dialog';
import FormulaText from '../questions/FormulaText';
import Touchable from '../Touchable';

const EXAMPLES = [
  '$x^{2}$',
  '$v_{0}$',
  '$\\frac{a}{b}$',
  '$\\sqrt{x}$',
  '$3 \\times 10^{8}$',
  '$\\sin 30^\\circ$',
  '$\\alpha, \\theta, \\pi$',
  '$\\vec{F}$',
  '$\\int_0^1 x\\,dx$',
  '$\\ce{H2SO4}$',
];

function FormulaDialog({ onInsert, onDismiss }) {
  const { formulae } = useFormulaPreview(EXAMPLES);
  return (
    <Dialog
      title="Add formula"
      onDismiss={onDismiss}
      actions={<Button variant="text" label="Close" onPress={onDismiss} />}
    >
      <AppText>
        Type a formula between dollar signs, or tap one to start from. A price such as $5 stays
        text.
      </AppText>
      <View>
        {EXAMPLES.map((source) => (
          <Touchable
            key={source}
            aria-label={`Insert ${source}`}
            style={styles.exampleRow}
            onPress={() => {
              onDismiss();
              onInsert(source);
            }}
          >
            <View style={styles.exampleDrawing}>
              {formulae && <FormulaText text={source} formulae={formulae} />}
            </View>
            <AppText variant="caption" style={layout.fill}>
              {source}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Dialog>
  );
}

/** A button that explains formulae by example, and calls `onInsert` with the chosen source. */
export default function FormulaHelp({ onInsert }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        isCompact
        icon="calculator-outline"
        label="Add formula"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FormulaDialog onInsert={onInsert} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
