import type { ReactNode } from 'react';

import CloudSync from 'lucide-react-native/icons/cloud-sync';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenContent } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const TOPICS = [
  {
    icon: Smartphone,
    iconColor: 'accent',
    title: 'By default, nothing leaves your phone',
    subtitle: 'No ads, no analytics, no tracking',
    text: 'Your journal is stored only here, and broker files are read here. It is kept out of Google and iCloud backups, so export a backup or turn on sync before you change phones.',
  },
  {
    icon: CloudSync,
    iconColor: 'long',
    title: 'Sync',
    subtitle: 'Only after you sign in',
    text: 'Your email address and your whole journal, notes included, go to your account on Google Firebase when the app opens or you tap Sync now. They are encrypted on the way, and no other account can read them. Deleting your account removes them at once.',
  },
  {
    icon: Sparkles,
    iconColor: 'chartTertiary',
    title: 'AI briefing',
    subtitle: 'Only when you allow it and tap Generate',
    text: 'The day’s totals, flag counts, your win rate and your top tags go through Niyam’s server to an AI service. To count daily use, the server keeps a random id and a scrambled form of your network address for a few days. Notes, expenses and assets are never sent.',
  },
  {
    icon: Share,
    iconColor: 'warning',
    title: 'Backups and reports',
    subtitle: 'Only when you share one',
    text: 'The file goes where you send it. It isn’t encrypted, so keep it somewhere private.',
  },
] as const;

export function PrivacyScreen(): ReactNode {
  return (
    <Screen title="What leaves your phone">
      <ScreenContent>
        {TOPICS.map(({ text, ...heading }) => (
          <Card key={heading.title} gap={0} contentStyle={{ paddingTop: 4 }}>
            <ListRow {...heading} />
            <Text>{text}</Text>
          </Card>
        ))}
      </ScreenContent>
    </Screen>
  );
}
