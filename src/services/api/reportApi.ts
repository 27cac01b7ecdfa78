import type { Report } from '@/types/api';
import type { ApiClient } from './ApiClient';

export function renderReportPdf(api: ApiClient, report: Report): Promise<Uint8Array> {
  return api.postForFile('/reports/pdf', report);
}
