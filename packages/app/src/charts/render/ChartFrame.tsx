import type { ReactNode } from 'react';

import { Canvas } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';

import { useAmountMask } from '../../ui/amountMask';
import { useLayoutWidth } from '../../ui/useLayoutWidth';

interface ChartFrameProps {
  /** The chart in words, for a screen reader. */
  summary: string;
  height: number;
  /** Called once the width is known. */
  children: (width: number) => ReactNode;
}

export function ChartFrame({ summary, height, children }: ChartFrameProps): ReactNode {
  const maskText = useAmountMask();
  const [width, handleLayout] = useLayoutWidth();
  return (
    <View accessible role="img" aria-label={maskText(summary)} onLayout={handleLayout} style={{ height }}>
      {width > 0 && children(width)}
    </View>
  );
}

interface ChartCanvasProps {
  width: number;
  height: number;
  /** Skia has its own React renderer, so these elements cannot read the theme or any other context. */
  children: ReactNode;
}

/** A canvas behind its siblings. It takes no touches, which would otherwise not reach a surrounding button. */
export function ChartCanvas({ width, height, children }: ChartCanvasProps): ReactNode {
  return (
    <View style={styles.layer}>
      <Canvas style={{ width, height }}>{children}</Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
