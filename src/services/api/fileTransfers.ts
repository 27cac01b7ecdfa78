import type { FileAdapter, TransferRequest } from '../device/adapters';
import type { ApiClient } from './ApiClient';
import { NetworkError, toResponseError } from './errors';

/** A large file on a slow connection takes longer than any fixed timeout, so this one restarts on each progress event. */
const STALL_TIMEOUT_MILLISECONDS = 60_000;

export interface FileTransfer {
  /** The route, with its query string. */
  apiPath: string;
  /** A path of the FileAdapter. */
  filePath: string;
  onProgress?: TransferRequest['onProgress'];
}

async function runTransfer<Result>(
  api: ApiClient,
  { apiPath, onProgress }: FileTransfer,
  transfer: (request: TransferRequest) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const startTimer = () => setTimeout(() => controller.abort(), STALL_TIMEOUT_MILLISECONDS);
  let timer = startTimer();
  try {
    return await transfer({
      url: api.baseUrl + apiPath,
      headers: { ...api.getHeaders(), 'Content-Type': 'application/octet-stream' },
      signal: controller.signal,
      onProgress(transferredBytes, totalBytes) {
        clearTimeout(timer);
        timer = startTimer();
        onProgress?.(transferredBytes, totalBytes);
      },
    });
  } catch (cause) {
    throw new NetworkError(`Transfer of ${apiPath} failed`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new NetworkError('The response body is not JSON', { cause });
  }
}

/** Rejects with NetworkError for every failure, because the native downloader does not return the response body. */
export function downloadFile(api: ApiClient, files: FileAdapter, transfer: FileTransfer): Promise<void> {
  return runTransfer(api, transfer, (request) => files.download(transfer.filePath, request));
}

export function uploadFile<Response>(api: ApiClient, files: FileAdapter, transfer: FileTransfer): Promise<Response> {
  return api.runAuthenticated(async () => {
    const { status, body } = await runTransfer(api, transfer, (request) => files.upload(transfer.filePath, request));
    if (status !== 200) {
      throw toResponseError(status, parseJson(body));
    }
    return parseJson(body) as Response;
  });
}
