import { ScrollView, View } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import styles from '../styles/components/chipStyles';
import { layout } from '../styles/layout';
import Chip from './Chip';

/**
 * A single choice among `options`, `[{ value, label }]`. Chips wrap, except in a phone's header
 * (`isOnDark`), where they scroll sideways. `children` follow the last chip.
 */
export default function ChipGroup({ label, options, value, onChange, isOnDark, children }) {
  const isScrollable = !useIsWide() && isOnDark;
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={isScrollable ? layout.row : layout.wrappingRow}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          isOnDark={isOnDark}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}
