import { useState } from 'react';

/** Returns `[size, onLayout]`. The size is zero until the view is measured. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    setSize({ width, height });
  }
  return [size, handleLayout];
}
