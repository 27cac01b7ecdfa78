/**
 * Every tax figure that the app uses. A tax year is the calendar year of its 6 April. Sources: HMRC BIM52751 for the
 * childminder agreement, GOV.UK's alphagov/smart-answers for mileage, and litrg.org.uk for Making Tax Digital.
 */
export const TAX_RULES = {
  checkedOn: '2027-01-10',

  mileage: {
    thresholdMiles: 10_000,
    pencePerMileOverThreshold: 25,
    pencePerMile: 45,
    /** Oldest first. */
    rateChanges: [{ taxYear: 2026, pencePerMile: 55 }],
  },

  wearAndTearPercent: 10,

  fullTimeShares: { weeklyHours: 40, heatingPercent: 33, housingPercent: 10 },
  partTimeShares: [
    { weeklyHours: 10, heatingPercent: 8, housingPercent: 2 },
    { weeklyHours: 15, heatingPercent: 12, housingPercent: 4 },
    { weeklyHours: 20, heatingPercent: 17, housingPercent: 5 },
    { weeklyHours: 25, heatingPercent: 21, housingPercent: 6 },
    { weeklyHours: 30, heatingPercent: 25, housingPercent: 7 },
    { weeklyHours: 35, heatingPercent: 29, housingPercent: 9 },
  ],

  /** Gross income above thresholdPence in incomeTaxYear starts Making Tax Digital in startTaxYear. Oldest first. */
  makingTaxDigital: [
    { incomeTaxYear: 2024, thresholdPence: 5_000_000, startTaxYear: 2026 },
    { incomeTaxYear: 2025, thresholdPence: 3_000_000, startTaxYear: 2027 },
    { incomeTaxYear: 2026, thresholdPence: 2_000_000, startTaxYear: 2028 },
  ],
} as const;
