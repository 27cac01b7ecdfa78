import { StorageError } from '@/database/sqlConnection';
import { UserFacingError } from '@/domain/UserFacingError';
import type { ErrorCode } from '@/types/api';
import { ApiError, NetworkError } from './errors';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_CODE: Record<ErrorCode, string> = {
  internal_error: 'Something went wrong at our end. Please try again in a moment.',
  service_unavailable: 'Wellies isn’t available just now. Please try again in a moment.',
  invalid_request: 'Some of those details weren’t accepted. Check them and try again.',
  request_too_large: 'That’s too large to send. Make it shorter and try again.',
  not_found: 'That’s no longer available.',
  forbidden: 'Your account can’t do that.',
  field_forbidden: 'Your account can’t change that detail.',
  record_deleted: 'This was removed on another device.',
  record_exists: 'This was already added on another device.',
  record_in_use: 'Other records depend on this, so it can’t be removed.',
  missing_reference: 'This belongs to something that was removed or hasn’t been saved.',
  database_restored: 'This device needs to catch up first. Try again in a moment.',
  invalid_cursor: 'This device couldn’t catch up. Please try again.',

  unauthenticated: 'Please sign in again. Any changes waiting on this device are safe.',
  token_expired: 'Please sign in again. Any changes waiting on this device are safe.',
  membership_revoked: 'Your access to this setting has ended. Speak to your childminder if that’s a surprise.',
  membership_required: 'Set up your setting or enter an invitation code first.',
  invalid_credentials: 'That email and password don’t match. Check them and try again.',
  email_taken: 'There’s already an account with that email. Sign in instead.',
  too_many_attempts: 'Too many tries. Wait 15 minutes, then try again.',
  invalid_code: 'That code isn’t right, or it has run out. Check it, or ask for a new one.',
  already_member: 'This account already belongs to that setting.',

  child_is_in: 'This child is checked in. Check them out first.',
  child_has_records: 'This child has records that must be kept. Archive them instead.',
  attendance_already_open: 'This child is already checked in.',
  attendance_overlap: 'These times overlap another visit in the register.',
  attendance_in_future: 'That time hasn’t happened yet. Check the time, and this device’s clock.',
  attendance_invoiced: 'This visit is on an invoice that has been sent. Void the invoice to change it.',
  check_out_before_check_in: 'Check-out can’t be before check-in.',

  end_before_start: 'The end can’t be before the start.',
  contract_overlap: 'This child has another contract on some of these dates. End that one first, or change the dates.',
  contract_over_invoiced_attendance:
    'Some of these days have already been invoiced from the register. Start the contract after them, or void that invoice.',
  absence_in_past: 'Only your childminder can change days that have passed. Send them a message instead.',

  invoice_not_draft: 'This invoice is no longer a draft, so it can’t be changed.',
  invoice_not_sent: 'This invoice hasn’t been sent, or has been voided.',
  invoice_paid: 'This invoice has been paid.',
  invoice_has_payments: 'This invoice has payments, so it can’t be voided. Reverse them first.',
  invoice_empty: 'Add at least one line before sending.',
  invoice_negative: 'The total can’t be less than £0.00.',
  invoice_outdated: 'Your records have changed since this invoice was drafted. Check the lines and send it again.',
  invoice_adjusted: 'A later invoice adjusts some of these days. Void that one first.',
  invoice_no_recipients: 'Nobody receives this child’s invoices. Turn on “Receives invoices” for a parent or carer.',

  payment_not_reversible: 'A card payment, or one that has been refunded, can’t be reversed.',
  payment_in_future: 'That date hasn’t happened yet. Check the date, and this device’s clock.',
  refund_not_due: 'No refund is due on this payment any more.',
  card_unavailable: 'This invoice can’t be paid by card. Please use the bank details.',
  provider_unavailable: 'The card service isn’t answering. Nothing was charged. Please try again.',
  invalid_signature: 'The payment couldn’t be confirmed.',

  record_signed: 'A parent has already signed this record, so it can’t be changed. Add a correction instead.',
  signature_outdated: 'This record was changed before the signature arrived. It needs to be read and signed again.',

  observation_shared: 'This observation has been shared. Unshare it before deleting it.',
  photo_consent_required: 'Photos aren’t allowed for this child.',
  photo_limit_reached: 'An observation can have up to 6 photos.',
  photo_too_large: 'That photo is too large. Photos can be up to 10 MB and 40 megapixels.',
  photo_unsupported: 'That file isn’t a photo we can use. Choose a JPEG or PNG.',
};

export function getErrorCodeMessage(code: ErrorCode): string {
  // A newer server can send a code that this build lacks.
  return code in MESSAGES_BY_CODE ? MESSAGES_BY_CODE[code] : UNEXPECTED_ERROR_MESSAGE;
}

/** Returns the text to show the user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  if (error instanceof ApiError) {
    return getErrorCodeMessage(error.body.code);
  }
  if (error instanceof NetworkError) {
    return 'Wellies can’t be reached. Check your connection and try again.';
  }
  if (error instanceof StorageError) {
    return 'This device couldn’t save or read your records. Free up some storage and try again.';
  }
  return UNEXPECTED_ERROR_MESSAGE;
}
