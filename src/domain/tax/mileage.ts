import { divideRounded, formatHundredths } from '@/domain/money/pence';
import type { Pence } from '@/types/api';
import { TAX_RULES } from './taxRules';
import type { TaxYear } from './taxYear';

const { mileage } = TAX_RULES;

function getPencePerMile(taxYear: TaxYear): number {
  const changes = mileage.rateChanges.filter((change) => change.taxYear <= taxYear);
  return (changes[changes.length - 1] ?? mileage).pencePerMile;
}

/** milesHundredths is the distance from the start of taxYear, because the rate falls after the year's threshold. */
export function getMileagePence(taxYear: TaxYear, milesHundredths: number): Pence {
  const hundredthsUnderThreshold = Math.min(milesHundredths, mileage.thresholdMiles * 100);
  const hundredthsOverThreshold = milesHundredths - hundredthsUnderThreshold;
  return divideRounded(
    hundredthsUnderThreshold * getPencePerMile(taxYear) + hundredthsOverThreshold * mileage.pencePerMileOverThreshold,
    100,
  );
}

/** Returns "1 mile", "3.2 miles" or "1,800 miles". */
export function formatMiles(milesHundredths: number): string {
  const digits = formatHundredths(milesHundredths).replace(/\B(?=(\d{3})+(\.|$))/g, ',');
  return `${digits} ${milesHundredths === 100 ? 'mile' : 'miles'}`;
}

/** Returns "55p a mile for the year’s first 10,000 miles, then 25p". */
export function describeMileageRates(taxYear: TaxYear): string {
  const threshold = formatMiles(mileage.thresholdMiles * 100);
  return `${getPencePerMile(taxYear)}p a mile for the year’s first ${threshold}, then ${mileage.pencePerMileOverThreshold}p`;
}
