import { useEffect, useRef, useState } from 'react';

import type { FileDownload } from '@/services/device/types';
import { showErrorToast } from '@/services/errorReporting';

export type DocumentTask = (options: Pick<FileDownload, 'signal' | 'onProgress'>) => Promise<void>;

interface DocumentTaskRunner {
  runningTask: { id: string; byteCount: number } | undefined;
  runTask: (id: string, task: DocumentTask) => Promise<void>;
}

/** Runs one task at a time, and aborts it on unmount. */
export function useDocumentTask(onSuccess: () => void): DocumentTaskRunner {
  const [runningTask, setRunningTask] = useState<DocumentTaskRunner['runningTask']>();
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function runTask(id: string, task: DocumentTask): Promise<void> {
    if (controller.current) return;
    controller.current = new AbortController();
    const { signal } = controller.current;
    setRunningTask({ id, byteCount: 0 });
    try {
      await task({ signal, onProgress: (byteCount) => setRunningTask({ id, byteCount }) });
      if (!signal.aborted) onSuccess();
    } catch (error) {
      if (!signal.aborted) showErrorToast(error);
    }
    controller.current = null;
    setRunningTask(undefined);
  }

  return { runningTask, runTask };
}
