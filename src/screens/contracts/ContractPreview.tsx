import { useWatch } from 'react-hook-form';
import { Card } from '@/components/Card';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { loadSchedule } from '@/database/queries/schedule';
import type { RecordReader } from '@/database/RecordReader';
import { dependsOnTerms, estimateAnnualPence, estimateWeek } from '@/domain/billing/contractEstimates';
import { getContractYear } from '@/domain/billing/equalPayments';
import { getTermSearchRange, lacksTermDates } from '@/domain/billing/termCoverage';
import { parsePreviewTerms, type ContractFormValues } from '@/domain/contract/contractForm';
import { toContract } from '@/domain/contract/contractTerms';
import { formatPence } from '@/domain/money/pence';
import { addMonths } from '@/domain/time/localDate';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { colors } from '@/styles/tokens';
import type { Id, LocalDate } from '@/types/api';
import type { ContractForm } from './contractFormControl';
import { TermDatesNotice } from './TermDatesNotice';
import { TypicalWeekCard } from './TypicalWeekCard';

interface ContractPreviewProps {
  form: ContractForm;
  childId: Id;
}

function loadYearSchedule(reader: RecordReader, childId: Id, startsOn: LocalDate) {
  return loadSchedule(reader, getTermSearchRange(getContractYear({ startsOn }, startsOn)), childId);
}

function usePreviewTerms({ control }: ContractForm) {
  // Every field has a default value, so the watched values are never partial.
  return parsePreviewTerms(useWatch({ control }) as ContractFormValues);
}

/** Prices the form's values as they are typed. */
export function ContractPreview({ form, childId }: ContractPreviewProps) {
  const today = useToday();
  const terms = usePreviewTerms(form);
  const { latestData: schedule } = useLiveQuery(loadYearSchedule, childId, terms?.startsOn ?? today);

  if (!terms) {
    return (
      <Card variant="lead" eyebrow="A typical week">
        <Text variant="bodySmall" color={colors.textMuted}>
          Fill in the days, times and rate to see what a week costs.
        </Text>
      </Card>
    );
  }
  const contract = toContract(terms, childId, '');
  const annualPence = terms.hasEqualPayments && schedule ? estimateAnnualPence(contract, schedule) : null;
  const pricedRange = terms.hasEqualPayments
    ? getContractYear(terms, terms.startsOn)
    : { start: terms.startsOn, end: addMonths(terms.startsOn, 1) };
  return (
    <>
      <TypicalWeekCard contract={{ ...contract, equalPaymentsAnnualPence: annualPence }} />
      {schedule && dependsOnTerms(terms) && lacksTermDates(schedule, pricedRange) && (
        <TermDatesNotice
          message={`Your term dates don’t cover ${terms.hasEqualPayments ? 'the whole year' : 'this contract'} yet. Days outside them are priced as holidays.`}
        />
      )}
    </>
  );
}

/** Keeps the price in view when the preview is below the fields. */
export function WeekTotalRow({ form, childId }: ContractPreviewProps) {
  const terms = usePreviewTerms(form);
  return (
    <Row justify="space-between" isWrapping>
      <Text variant="labelMedium" color={colors.textMuted}>
        {terms && dependsOnTerms(terms) ? 'A week in term time' : 'A typical week'}
      </Text>
      <Text variant="subheading">
        {terms ? formatPence(estimateWeek(toContract(terms, childId, ''), 'term').totalPence) : '–'}
      </Text>
    </Row>
  );
}
