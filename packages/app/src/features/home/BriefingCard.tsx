import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { createBriefingHeadline } from '@niyam/core/insights/localBriefing';

import { todayReviewAtom } from '../../state/analysis';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

export function BriefingCard(): ReactNode {
  const navigation = useNavigation();
  const headline = createBriefingHeadline(useAtomValue(todayReviewAtom));
  return (
    <ListCard>
      <ListRow
        icon={Sparkles}
        iconColor="chartTertiary"
        title="Today’s briefing"
        subtitle={headline}
        hasChevron
        onPress={() => navigation.navigate('Insights')}
      />
    </ListCard>
  );
}
