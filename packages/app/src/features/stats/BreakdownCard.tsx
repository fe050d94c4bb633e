import type { ReactNode } from 'react';
import type { DimensionName } from '@niyam/core/insights/dimensions';

import { useNavigation } from '@react-navigation/native';
import { atom, useAtom } from 'jotai';
import { useState } from 'react';
import { View } from 'react-native';

import { formatPnl } from '@niyam/core/currency/format';
import { calculateBreakdown } from '@niyam/core/insights/breakdown';
import { DIMENSION_NAMES, DIMENSIONS } from '@niyam/core/insights/dimensions';
import { formatSample } from '@niyam/core/insights/sampleSummary';

import { periodObservationsAtom } from '../../state/analysis';
import { useFocusedAtomValue } from '../../state/useFocusedAtomValue';
import { getPnlColor } from '../../theme/themes';
import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip, ChipRow } from '../../ui/Chip';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentBar } from '../../ui/SegmentBar';
import { Text } from '../../ui/Text';

const ROWS_PER_PAGE = 10;
const EMPTY_HINTS: Partial<Record<DimensionName, string>> = {
  tag: 'Tag your trades to compare setups.',
  gym: 'Log workouts in Health to compare gym days with the rest.',
  water: 'Log water in Health to see whether it shows in your trading.',
};

const dimensionAtom = atom<DimensionName>('underlying');
const segmentsAtom = atom((get) => calculateBreakdown(get(periodObservationsAtom), get(dimensionAtom)));

export function BreakdownCard(): ReactNode {
  const navigation = useNavigation();
  const [selectedDimension, setSelectedDimension] = useAtom(dimensionAtom);
  const [rowLimit, setRowLimit] = useState(ROWS_PER_PAGE);
  const segments = useFocusedAtomValue(segmentsAtom);
  const maxMagnitude = Math.max(1, ...segments.map((segment) => Math.abs(segment.netPnl)));

  return (
    <Card gap={6}>
      <SectionHeader title="Breakdown" />
      <ChipRow>
        {DIMENSION_NAMES.map((name) => (
          <Chip
            key={name}
            label={DIMENSIONS[name].title}
            isSelected={name === selectedDimension}
            onPress={() => setSelectedDimension(name)}
          />
        ))}
      </ChipRow>
      {segments.length === 0 && (
        <Text>{EMPTY_HINTS[selectedDimension] ?? 'No trade in this period has this detail.'}</Text>
      )}
      <Column gap={2}>
        {segments.slice(0, rowLimit).map((segment) => {
          const { dimension, key, label, netPnl } = segment;
          const share = Math.abs(netPnl) / maxMagnitude;
          return (
            <View key={label}>
              <ListRow
                title={label}
                subtitle={formatSample(segment)}
                value={formatPnl(netPnl)}
                valueColor={getPnlColor(netPnl)}
                onPress={() =>
                  navigation.navigate('SubsetTrades', { label, subset: { kind: 'segment', dimension, key } })
                }
              />
              <SegmentBar
                height={3}
                segments={[
                  { weight: share, color: getPnlColor(netPnl) },
                  { weight: 1 - share, color: 'surfaceRaised' },
                ]}
              />
            </View>
          );
        })}
      </Column>
      {segments.length > rowLimit && <TextButton label="Show more" onPress={() => setRowLimit(2 * rowLimit)} />}
    </Card>
  );
}
