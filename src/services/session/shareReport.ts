import { UserFacingError } from '@/domain/UserFacingError';
import type { Report } from '@/types/api';
import { hasErrorCode } from '../api/errors';
import { renderReportPdf } from '../api/reportApi';
import { shareContent } from './shareFile';
import type { Workspace } from './Workspace';

const TOO_LARGE_MESSAGE = 'A PDF can hold up to 1,000 pages and 300 photos, and this is more. Choose a shorter period.';

/** Has the server lay out report as a PDF, and opens the share sheet. fileName has no extension. */
export async function shareReport(workspace: Workspace, report: Report, fileName: string): Promise<void> {
  const content = await renderReportPdf(workspace.api, report).catch((error: unknown) => {
    throw hasErrorCode(error, 'request_too_large') ? new UserFacingError(TOO_LARGE_MESSAGE) : error;
  });
  await shareContent(workspace, { fileName: `${fileName}.pdf`, mimeType: 'application/pdf', content });
}
