import type { ReactNode } from 'react';
import type { Briefing } from '@niyam/core/insights/schema';

import Lightbulb from 'lucide-react-native/icons/lightbulb';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { formatDayLabel } from '@niyam/core/time/format';

import { useToday } from '../../state/clock';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { SectionHeader } from '../../ui/SectionHeader';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

const SECTIONS = [
  { field: 'strengths', icon: TrendingUp, color: 'profit' },
  { field: 'leaks', icon: TrendingDown, color: 'loss' },
  { field: 'tips', icon: Lightbulb, color: 'warning' },
] as const;

export function BriefingText({ briefing }: { briefing: Briefing }): ReactNode {
  const today = useToday();
  return (
    <>
      <SectionHeader title={`Briefing · ${formatDayLabel(briefing.date, today)}`}>
        {briefing.source === 'ai' ? <Tag label="AI" color="chartTertiary" /> : <Tag label="Local" color="long" />}
      </SectionHeader>
      <Text variant="paragraph">{briefing.summary}</Text>
      {SECTIONS.flatMap(({ field, icon, color }) =>
        briefing[field].map((line, index) => (
          <Row key={`${field}${index}`} gap={10} align="flex-start">
            <Icon icon={icon} color={color} />
            <Text fill>{line}</Text>
          </Row>
        )),
      )}
    </>
  );
}
