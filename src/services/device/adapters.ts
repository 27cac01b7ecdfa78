import type { SqlConnection } from '@/database/sqlConnection';
import type { BackgroundTaskAdapter, NotificationAdapter } from '../notifications/notificationAdapters';

export type Unsubscribe = () => void;

export interface DatabaseAdapter {
  open(name: string): Promise<SqlConnection>;
  /** The database must exist and be closed. */
  delete(name: string): Promise<void>;
}

export interface TokenStoreAdapter {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** totalBytes is not positive if the size is unknown. */
  onProgress?: (transferredBytes: number, totalBytes: number) => void;
}

export interface TransferResponse {
  status: number;
  body: string;
}

/** Every path is relative to the document directory, because iOS moves the app's container between launches. */
export interface FileAdapter {
  exists(path: string): Promise<boolean>;
  /** Returns an address that an image can load. It is valid until the app restarts. */
  getUri(path: string): Promise<string>;
  write(path: string, content: string | Uint8Array): Promise<void>;
  /** Copies a file that a picker returned. */
  copyFrom(sourceUri: string, path: string): Promise<void>;
  /** Returns the names in a directory; none if it does not exist. */
  list(directoryPath: string): Promise<string[]>;
  /** Deletes a file, or a directory with its contents, if it exists. */
  delete(path: string): Promise<void>;
  /** Streams a GET response to path. Rejects, and leaves no file, unless the status is 2xx. */
  download(path: string, request: TransferRequest): Promise<void>;
  /** POSTs the file as the request body. Resolves for any status. */
  upload(path: string, request: TransferRequest): Promise<TransferResponse>;
}

export interface SharingAdapter {
  /** Opens the share sheet for a path of the FileAdapter. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

export type ImageSource = 'camera' | 'library';

export interface ImagePickerAdapter {
  /** Resolves to the addresses of temporary files in any format; none if the user cancels. */
  pick(source: ImageSource, maxCount: number): Promise<string[] | 'denied'>;
  /** Returns, once, the result of a pick during which Android destroyed the app. */
  takeInterruptedResult(): Promise<string[]>;
  /** Writes an upright, temporary JPEG without metadata, whose longer side is at most maxSideLength pixels. */
  encodeJpeg(uri: string, maxSideLength: number): Promise<{ uri: string; width: number; height: number }>;
  /** Never deletes a file outside the app's cache directory. */
  deleteTemporaryFile(uri: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface PickedDocument {
  name: string;
  bytes: Uint8Array;
}

export interface DocumentPickerAdapter {
  /** Resolves to null if the user cancels. checkSize may throw before the file is loaded. No copy of the file is kept. */
  pick(checkSize: (byteCount: number) => void): Promise<PickedDocument | null>;
}

/** `redirected` if the page navigated to returnUrl; `dismissed` if the user closed it. */
export type BrowserSessionResult = 'redirected' | 'dismissed';

export interface BrowserAdapter {
  /** Opens url in the system browser, and resolves when the user is back in the app. */
  openSession(url: string, returnUrl: string): Promise<BrowserSessionResult>;
}

export interface ClipboardAdapter {
  copyText(text: string): Promise<unknown>;
}

export interface ConnectivityAdapter {
  /** Calls listener with the current state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface ClockAdapter {
  getNow(): Date;
}

export type LiveSocket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Adapters {
  apiUrl: string;
  createId: () => string;
  openSocket: (url: string) => LiveSocket;
  browser: BrowserAdapter;
  clipboard: ClipboardAdapter;
  backgroundTask: BackgroundTaskAdapter;
  clock: ClockAdapter;
  connectivity: ConnectivityAdapter;
  database: DatabaseAdapter;
  documentPicker: DocumentPickerAdapter;
  files: FileAdapter;
  imagePicker: ImagePickerAdapter;
  notifications: NotificationAdapter;
  sharing: SharingAdapter;
  tokenStore: TokenStoreAdapter;
}
