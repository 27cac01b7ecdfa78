import type { z } from 'zod';
import { pickEditedFields } from './pickEditedFields';
import { UserFacingError } from './UserFacingError';

/** A refusal of an edit that contradicts a change which synced while its form was open. */
export class EditConflictError extends UserFacingError {
  constructor(advice = 'Close this and open it again to see the change.') {
    super(`This was changed on another device. ${advice}`);
  }
}

/** Returns current with those of fields that differ from loaded, which is the version that the form opened with. */
export function mergeEditedFields<Fields extends object>(
  current: Fields,
  fields: NoInfer<Partial<Fields>>,
  loaded: NoInfer<Partial<Fields>> | undefined,
): Fields {
  return { ...current, ...pickEditedFields(fields, loaded) };
}

/** Throws an EditConflictError with the form's own message unless mergedValues satisfy formSchema. */
export function validateMergedValues(formSchema: z.ZodType, mergedValues: unknown): void {
  const { error } = formSchema.safeParse(mergedValues);
  if (error) {
    throw new EditConflictError(error.issues[0]?.message);
  }
}
