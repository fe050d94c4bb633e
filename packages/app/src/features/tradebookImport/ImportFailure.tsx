import type { ReactNode } from 'react';
import type { TableColumn } from '@niyam/core/tradebook/reading/layout';

import Columns3 from 'lucide-react-native/icons/columns-3';
import FileX from 'lucide-react-native/icons/file-x';

import { UnknownLayoutError } from '@niyam/core/tradebook/reading/unknownLayout';

import { getErrorMessage } from '../../state/feedback';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ImportLayout } from './ImportLayout';

export interface FileActions {
  onPickFile: () => void;
  onMapColumns: (columns: readonly TableColumn[]) => void;
}

export function ImportFailure({ error, onPickFile, onMapColumns }: FileActions & { error: unknown }): ReactNode {
  return (
    <ImportLayout>
      {error instanceof UnknownLayoutError ? (
        <EmptyState icon={Columns3} title="Which column is which?" hint={error.message}>
          <Button label="Match columns" onPress={() => onMapColumns(error.columns)} />
          <Button label="Choose another file" variant="secondary" onPress={onPickFile} />
        </EmptyState>
      ) : (
        <EmptyState icon={FileX} iconColor="loss" title="Can’t import this file" hint={getErrorMessage(error)}>
          <Button label="Choose another file" onPress={onPickFile} />
        </EmptyState>
      )}
    </ImportLayout>
  );
}
