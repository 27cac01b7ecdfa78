import type { ExpenseFormValues } from '@/domain/bookkeeping/bookkeepingSchemas';
import type { ObservationForm } from '@/domain/observation/observationForm';
import type { Id, PhotoOwnerEntity } from '@/types/api';
import type { Workspace } from '../session/Workspace';
import { importImages } from './pickPhotos';

interface StoredDraftPick {
  ownerEntity: Exclude<PhotoOwnerEntity, 'expense'>;
  /** The records that were open in the editor. For a message, which has no id yet, the thread's child. */
  recordIds: Id[];
  /** The one of recordIds that receives the photos. */
  ownerId: Id;
  /** The form of a shared observation, whose edits are not stored until they are saved. */
  unsavedValues?: ObservationForm;
  maxCount: number;
}

/** An expense has no stored draft, so the pick carries its form. */
interface ReceiptPick {
  ownerEntity: 'expense';
  expenseId: Id | undefined;
  values: ExpenseFormValues;
  maxCount: number;
}

/** What the editor needs in order to resume if Android destroys the app while the camera is open. */
type PendingPick = StoredDraftPick | ReceiptPick;

function storePendingPick({ database }: Workspace, pendingPick: PendingPick): Promise<void> {
  return database.write((transaction) =>
    transaction.execute([], 'REPLACE INTO pending_pick (id, details) VALUES (1, ?)', [JSON.stringify(pendingPick)]),
  );
}

function takePendingPick({ database }: Workspace): Promise<PendingPick | null> {
  return database.write(async (transaction) => {
    const [row] = await transaction.select<{ details: string }>([], 'SELECT details FROM pending_pick');
    await transaction.execute([], 'DELETE FROM pending_pick');
    return row ? (JSON.parse(row.details) as PendingPick) : null;
  });
}

/** Keeps pendingPick on the device for as long as pick runs. */
export async function runResumablePick(
  workspace: Workspace,
  pendingPick: PendingPick,
  pick: () => Promise<Id[]>,
): Promise<Id[]> {
  await storePendingPick(workspace, pendingPick);
  const photoIds = await pick();
  await takePendingPick(workspace);
  return photoIds;
}

/** Returns, once, the pick that the last run of the app did not finish, with the photos that it staged from it. */
export async function recoverInterruptedPick(workspace: Workspace): Promise<(PendingPick & { photoIds: Id[] }) | null> {
  const pendingPick = await takePendingPick(workspace);
  if (!pendingPick) {
    return null;
  }
  const uris = await workspace.adapters.imagePicker.takeInterruptedResult();
  const { photoIds } = await importImages(workspace, uris, pendingPick.maxCount);
  return { ...pendingPick, photoIds };
}
