import type { ProgressReporter } from '@niyam/core/tradebook/progress';
import type { DateOrder } from '@niyam/core/tradebook/reading/dateCells';
import type { Tradebook } from '@niyam/core/tradebook/reading/parseTradebook';
import type { Table } from '@niyam/core/tradebook/reading/table';

import { useEffect, useRef, useState } from 'react';

import { getSettings } from '@niyam/core/settings/actions';
import { createProgressReporter, scaleProgress } from '@niyam/core/tradebook/progress';
import { parseTradebook } from '@niyam/core/tradebook/reading/parseTradebook';
import { readTables } from '@niyam/core/tradebook/reading/readTables';

import { useRunAction } from '../../state/actions';
import { useRecordStore, useServices } from '../../state/store';

type ReaderState =
  | { status: 'idle' }
  | { status: 'reading'; progress: number }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; tradebook: Tradebook };

interface TradebookReader {
  state: ReaderState;
  pickFile: () => void;
  /** Parses the picked file again, after the user has mapped its columns or chosen its date order. */
  parseAgain: (dateOrder?: DateOrder) => void;
  /** Cancels any reading and forgets the file. */
  resetReader: () => void;
}

export function useTradebookReader(): TradebookReader {
  const store = useRecordStore();
  const { files } = useServices();
  const runAction = useRunAction();
  const [state, setState] = useState<ReaderState>({ status: 'idle' });
  const tablesRef = useRef<Table[]>([]);
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function readTradebook(
    loadTables: (reportProgress: ProgressReporter) => Promise<Table[]>,
    dateOrder?: DateOrder,
  ): Promise<void> {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const reportProgress = createProgressReporter(signal, (progress) => setState({ status: 'reading', progress }));
    setState({ status: 'reading', progress: 0 });
    try {
      tablesRef.current = await loadTables(scaleProgress(reportProgress, 0, 0.4));
      const options = { columnMappings: getSettings(store).columnMappings, dateOrder };
      const tradebook = await parseTradebook(tablesRef.current, options, scaleProgress(reportProgress, 0.4, 1));
      if (!signal.aborted) setState({ status: 'ready', tradebook });
    } catch (error) {
      if (!signal.aborted) setState({ status: 'failed', error });
    }
  }

  return {
    state,
    pickFile: () =>
      runAction(async () => {
        const file = await files.pickFile();
        if (file) await readTradebook((reportProgress) => readTables(file, reportProgress));
      }),
    parseAgain: (dateOrder) => runAction(() => readTradebook(() => Promise.resolve(tablesRef.current), dateOrder)),
    resetReader() {
      abortControllerRef.current?.abort();
      tablesRef.current = [];
      setState({ status: 'idle' });
    },
  };
}
