import { formatPence } from '@/domain/money/pence';
import { formatDate } from '@/domain/time/formatDate';
import type { Pence } from '@/types/api';
import { formatTaxYear, getTaxYearRange, type TaxYear } from './taxYear';

/** A row of TAX_RULES.makingTaxDigital with the childminder's gross income in its incomeTaxYear. */
export interface IncomeThreshold {
  incomeTaxYear: TaxYear;
  thresholdPence: Pence;
  startTaxYear: TaxYear;
  recordedIncomePence: Pence;
  outsideIncomePence: Pence;
}

export function getGrossIncomePence({ recordedIncomePence, outsideIncomePence }: IncomeThreshold): Pence {
  return recordedIncomePence + outsideIncomePence;
}

export function isThresholdExceeded(threshold: IncomeThreshold): boolean {
  return getGrossIncomePence(threshold) > threshold.thresholdPence;
}

/** thresholds must be oldest first. */
export function isInMakingTaxDigital(thresholds: readonly IncomeThreshold[], taxYear: TaxYear): boolean {
  const threshold = thresholds.find(isThresholdExceeded);
  return threshold !== undefined && threshold.startTaxYear <= taxYear;
}

/** Returns when Making Tax Digital starts for the childminder, and why. */
export function describeMakingTaxDigital(thresholds: readonly IncomeThreshold[]): { title: string; reason: string } {
  const threshold = thresholds.find(isThresholdExceeded);
  if (!threshold) {
    return { title: 'No start date yet', reason: 'The income recorded so far hasn’t gone over a limit.' };
  }
  const { incomeTaxYear, thresholdPence, startTaxYear } = threshold;
  return {
    title: `From ${formatDate(getTaxYearRange(startTaxYear).start, 'longYear')}`,
    reason: `Your ${formatTaxYear(incomeTaxYear)} income is over ${formatPence(thresholdPence)}. From that date you claim actual costs and update HMRC each quarter.`,
  };
}

export function describeThreshold(threshold: IncomeThreshold): string {
  const { thresholdPence, outsideIncomePence } = threshold;
  const limit = `${formatPence(thresholdPence)} limit`;
  if (getGrossIncomePence(threshold) === 0) {
    return `Nothing recorded against the ${limit}`;
  }
  const status = `${isThresholdExceeded(threshold) ? 'Over' : 'Within'} the ${limit}`;
  return outsideIncomePence > 0 ? `${status}, with ${formatPence(outsideIncomePence)} from elsewhere` : status;
}
