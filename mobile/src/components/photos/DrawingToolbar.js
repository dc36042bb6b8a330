import { PEN_COLORS } from '@frontbench/rules/drawings';
import { capitalize } from 'es-toolkit/string';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import styles from '../../styles/photos/drawingStyles';
import { colors } from '../../styles/theme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Touchable from '../Touchable';

function Tool({ label, isSelected, ...touchableProps }) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.tool, isSelected && styles.selectedTool]}
      {...touchableProps}
    />
  );
}

export default function DrawingToolbar({ penColor, onPenColorChange, canUndo, onUndo }) {
  return (
    <View style={styles.toolbar}>
      <View style={[layout.column, layout.spreadRow, styles.toolbarContent]}>
        <View role="radiogroup" aria-label="Tool" style={layout.row}>
          {Object.entries(PEN_COLORS).map(([name, color]) => (
            <Tool
              key={name}
              label={`${capitalize(name)} pen`}
              isSelected={penColor === name}
              onPress={() => onPenColorChange(name)}
            >
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </Tool>
          ))}
          <Tool label="Move" isSelected={penColor === null} onPress={() => onPenColorChange(null)}>
            <Icon name="hand-left-outline" size={22} color={colors.board} />
          </Tool>
        </View>
        <IconButton icon="arrow-undo-outline" label="Undo" isDisabled={!canUndo} onPress={onUndo} />
      </View>
    </View>
  );
}
