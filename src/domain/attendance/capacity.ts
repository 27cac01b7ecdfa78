import { formatAgeGroupCount } from '@/domain/ratio/ageGroups';
import { formatCount } from '@/domain/text/formatText';
import { UserFacingError } from '@/domain/UserFacingError';
import type { RatioCount, RatioException } from '@/types/api';

/** The counts after a check-in, which include the arriving child. */
interface Admission {
  headCount: number;
  capacity: number;
  ratioBreaches: RatioCount[];
  allowsException: boolean;
  lastException: RatioException | undefined;
}

function formatAdmission(firstName: string, { headCount, capacity, ratioBreaches }: Admission): string {
  const capacityText = `${formatCount(headCount, 'child', 'children')}, and your limit is ${capacity}`;
  const [firstText, ...otherTexts] = [
    ...(headCount > capacity ? [capacityText] : []),
    ...ratioBreaches.map((breach) => `${formatAgeGroupCount(breach)}, and your limit is ${breach.maximum}`),
  ];
  return [`Checking in ${firstName} makes ${firstText}.`, ...otherTexts.map((text) => `It also makes ${text}.`)].join(
    ' ',
  );
}

/** A check-in that needs confirming, because it exceeds the setting's capacity, its ratios or both. */
export class CapacityError extends UserFacingError {
  constructor(
    firstName: string,
    readonly admission: Admission,
  ) {
    super(formatAdmission(firstName, admission));
  }
}
