import type { ComposedGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { useEffect } from 'react';
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../state/store';

const NO_SELECTION = -1;

/** A point at which the crosshair can stop. Labels are formatted in JS, because worklets cannot call the formatters. */
export interface CrosshairStop {
  left: number;
  top: number;
  valueLabel: string;
  dateLabel: string;
}

function findNearestStopIndex(stops: readonly CrosshairStop[], left: number): number {
  'worklet';
  const distances = stops.map((stop) => Math.abs(stop.left - left));
  return distances.indexOf(Math.min(...distances));
}

/** The selection lives in a shared value, so a gesture causes no React render. A vertical drag is left to scrolling. */
export function useCrosshair(stops: readonly CrosshairStop[]): {
  gesture: ComposedGesture;
  selectedIndex: SharedValue<number>;
} {
  const { playSelection } = useServices().haptics;
  const selectedIndex = useSharedValue(NO_SELECTION);

  useEffect(() => selectedIndex.set(NO_SELECTION), [selectedIndex, stops]);

  const panGesture = usePanGesture({
    activeOffsetX: [-6, 6],
    failOffsetY: [-10, 10],
    onUpdate: (event) => {
      'worklet';
      const index = findNearestStopIndex(stops, event.x);
      if (index === selectedIndex.get()) return;
      selectedIndex.set(index);
      scheduleOnRN(playSelection);
    },
  });

  const tapGesture = useTapGesture({
    maxDistance: 10,
    onActivate: (event) => {
      'worklet';
      const index = findNearestStopIndex(stops, event.x);
      selectedIndex.set(index === selectedIndex.get() ? NO_SELECTION : index);
    },
  });

  return { gesture: useCompetingGestures(panGesture, tapGesture), selectedIndex };
}
