import { formatCount } from '@/domain/text/formatText';
import { UserFacingError } from '@/domain/UserFacingError';

/** A check-in that needs confirming. headCount includes the arriving child. */
export class CapacityError extends UserFacingError {
  constructor(firstName: string, headCount: number, capacity: number) {
    super(
      `Checking in ${firstName} makes ${formatCount(headCount, 'child', 'children')}, and your limit is ${capacity}.`,
    );
  }
}
