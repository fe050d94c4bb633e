import type { ReactNode } from 'react';
import type { ColorName, Theme } from '../../theme/themes';
import type { LineChartLayout } from '../layout/lineChartLayout';

import { DashPathEffect, Group, Path, rect } from '@shopify/react-native-skia';

import { getTint } from '../../theme/themes';

const STROKE_PROPS = { style: 'stroke', strokeWidth: 2, strokeJoin: 'round', strokeCap: 'round' } as const;

interface LineSeriesProps {
  layout: LineChartLayout;
  plotWidth: number;
  color: ColorName;
  comparisonColor: ColorName;
  theme: Theme;
}

/** The filled line, which takes the loss colour below zero, and the dashed comparison line. */
export function LineSeries({ layout, plotWidth, color, comparisonColor, theme }: LineSeriesProps): ReactNode {
  const regionAboveZero = rect(0, 0, plotWidth, layout.zeroTop + STROKE_PROPS.strokeWidth / 2);
  return (
    <>
      {[color, 'loss' as const].map((regionColor, index) => (
        <Group key={index} clip={regionAboveZero} invertClip={index === 1}>
          <Path path={layout.areaPath} color={getTint(theme, regionColor)} />
          <Path path={layout.linePath} color={theme.colors[regionColor]} {...STROKE_PROPS} />
        </Group>
      ))}
      {layout.comparisonPath !== '' && (
        <Path path={layout.comparisonPath} color={theme.colors[comparisonColor]} {...STROKE_PROPS} strokeWidth={1.6}>
          <DashPathEffect intervals={[3, 5]} />
        </Path>
      )}
    </>
  );
}
