import { downloadFile, type FileTransfer } from '../api/fileTransfers';
import type { Workspace } from './Workspace';

interface SharedFile {
  /** Shown in the share sheet. */
  fileName: string;
  mimeType: string;
}

/** Includes square brackets, which the URL parser leaves unescaped and Android's java.net.URI refuses. */
const UNSAFE_FILE_NAME_PATTERN = /[\s/\\:*?"<>|%#[\]]+/g;

/** The share sheet can return before the receiving app has read the file, so a file is deleted by the next share. */
async function prepareSharePath({ adapters, directory }: Workspace, fileName: string): Promise<string> {
  await adapters.files.delete(`${directory}/shared`);
  return `${directory}/shared/${fileName.replace(UNSAFE_FILE_NAME_PATTERN, '-')}`;
}

/** Downloads apiPath and opens the share sheet. Uploads first, so that the document includes every local change. */
export async function shareDownload(
  workspace: Workspace,
  { fileName, mimeType, apiPath, onProgress }: SharedFile & Omit<FileTransfer, 'filePath'>,
): Promise<void> {
  await workspace.syncEngine.upload();
  const filePath = await prepareSharePath(workspace, fileName);
  await downloadFile(workspace.api, workspace.adapters.files, { apiPath, filePath, onProgress });
  await workspace.adapters.sharing.shareFile(filePath, mimeType);
}

export async function shareContent(
  workspace: Workspace,
  { fileName, mimeType, content }: SharedFile & { content: string | Uint8Array },
): Promise<void> {
  const filePath = await prepareSharePath(workspace, fileName);
  await workspace.adapters.files.write(filePath, content);
  await workspace.adapters.sharing.shareFile(filePath, mimeType);
}
