import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { ThemeProvider } from '../../theme/ThemeProvider';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ToastHost } from '../../ui/ToastHost';
import { ExportRawDataButton } from './ExportRawDataButton';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ThemeProvider preference="dark">
      <Screen kind="root">
        <EmptyState
          icon={TriangleAlert}
          iconColor="warning"
          title="Something went wrong"
          hint="Everything you had saved is safe on this phone."
        >
          <Button label="Restart Niyam" onPress={resetErrorBoundary} />
          <ExportRawDataButton />
        </EmptyState>
      </Screen>
      <ToastHost />
    </ThemeProvider>
  );
}
