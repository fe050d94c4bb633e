import type { LayoutChangeEvent } from 'react-native';

import { useState } from 'react';

/** The width is 0 until the first layout. A hidden screen reports 0, which is ignored. */
export function useLayoutWidth(): [width: number, handleLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)];
}
