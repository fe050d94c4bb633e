import type { ReactNode } from 'react';

import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ProgressBar } from '../../ui/SegmentBar';
import { ImportLayout } from './ImportLayout';

interface ImportProgressProps {
  title: string;
  progress: number;
  onCancel: () => void;
}

export function ImportProgress({ title, progress, onCancel }: ImportProgressProps): ReactNode {
  return (
    <ImportLayout footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}>
      <EmptyState icon={FileSpreadsheet} title={title} hint="Nothing is saved until you confirm.">
        <ProgressBar label={title} progress={progress} />
      </EmptyState>
    </ImportLayout>
  );
}
