import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import styles from '../styles/components/chipStyles';
import { layout } from '../styles/layout';
import Chip from './Chip';

// Keeps part of the previous chip visible beside the selected one.
const SCROLL_MARGIN = 100;

/**
 * A single choice among `options`, `[{ value, label }]`. Chips wrap, except in a phone's header
 * (`isOnDark`), where they scroll sideways. `children` follow the last chip.
 */
export default function ChipGroup({ label, options, value, onChange, isOnDark, children }) {
  const isScrollable = !useIsWide() && isOnDark;
  const scrollRef = useRef(null);
  const [chipOffsets, setChipOffsets] = useState({});
  const selectedOffset = chipOffsets[value] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  function recordChipOffset(option, { x }) {
    setChipOffsets((offsets) => ({ ...offsets, [option.value]: x }));
  }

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
          onLayout={
            isScrollable
              ? ({ nativeEvent }) => recordChipOffset(option, nativeEvent.layout)
              : undefined
          }
        />
      ))}
      {children}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}
