import type { ReactNode } from 'react';

import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { groupBy } from '@niyam/core/collections/arrays';
import { KNOWN_FORMATS } from '@niyam/core/tradebook/formats/knownFormats';

import { Button } from '../../ui/Button';
import { Card, ListCard } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ScreenContent } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { ImportLayout } from './ImportLayout';
import { UndoImportCard } from './UndoImportCard';

const SUPPORTED_REPORTS = Array.from(
  groupBy(KNOWN_FORMATS, (format) => format.broker),
  ([broker, formats]) => {
    const names = formats.map((format) => format.reportName).join(' or ');
    return { broker, reports: names.charAt(0).toUpperCase() + names.slice(1) };
  },
);

export function ImportStart({ onPickFile }: { onPickFile: () => void }): ReactNode {
  return (
    <ImportLayout footer={<Button label="Choose a file" icon={FileUp} onPress={onPickFile} />}>
      <ScreenContent>
        <UndoImportCard />
        <ListCard>
          <ListRow
            icon={FileSpreadsheet}
            iconColor="accent"
            title="Download your tradebook"
            subtitle="CSV or Excel, from your broker’s reports"
          />
          <ListRow
            icon={ShieldCheck}
            iconColor="long"
            title="Niyam reads it on this phone"
            subtitle="No broker login, and no file upload"
          />
        </ListCard>
        <SectionHeader title="Supported reports" isInList />
        <Card>
          {SUPPORTED_REPORTS.map(({ broker, reports }) => (
            <Row key={broker} align="flex-start" gap={16}>
              <Text variant="strong">{broker}</Text>
              <Text align="right" fill>
                {reports}
              </Text>
            </Row>
          ))}
        </Card>
        <Text variant="caption">
          With another broker? Choose any table of buys and sells and match its columns once. Files can overlap: nothing
          is counted twice.
        </Text>
      </ScreenContent>
    </ImportLayout>
  );
}
