import { useState } from 'react';
import { assertCsvSize } from '@/domain/csv/readCsv';
import { useAdapters } from '@/hooks/useAdapters';
import { useAsyncAction } from '@/hooks/useAsyncAction';

type ProgressListener = (fraction: number) => Promise<void>;

export interface CsvFileState<Content> {
  /** Null until a file has been read without an error. */
  file: { name: string; content: Content } | null;
  /** From 0 to 1 while a file is being read, and null otherwise. */
  progress: number | null;
  errorMessage: string | undefined;
  chooseFile: () => void;
}

/** Opens the document picker and passes the file to readContent. Cancelling the picker keeps the current file. */
export function useCsvFile<Content>(
  readContent: (bytes: Uint8Array, onProgress: ProgressListener) => Content | Promise<Content>,
): CsvFileState<Content> {
  const { documentPicker } = useAdapters();
  const [file, setFile] = useState<CsvFileState<Content>['file']>(null);
  const [progress, setProgress] = useState<number | null>(null);

  /** Resolves in a later task, so that the bar renders and taps are handled between batches. */
  function reportProgress(fraction: number): Promise<void> {
    setProgress(fraction);
    return new Promise((resolve) => setTimeout(resolve));
  }

  async function pickAndRead() {
    try {
      const document = await documentPicker.pick(assertCsvSize);
      if (document) {
        setFile(null);
        await reportProgress(0);
        setFile({ name: document.name, content: await readContent(document.bytes, reportProgress) });
      }
    } catch (error) {
      setFile(null);
      throw error;
    } finally {
      setProgress(null);
    }
  }

  const { run, errorMessage } = useAsyncAction(pickAndRead, { errorDisplay: 'inline' });
  return { file, progress, errorMessage, chooseFile: run };
}
