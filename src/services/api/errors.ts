import { isAxiosError } from 'axios';
import type { ErrorBody, ErrorCode } from '@/types/api';

/** The server answered with an error. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(`HTTP ${status} ${body.code}: ${body.message}`);
  }
}

/** No answer from the server arrived, so the request may or may not have been applied. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.body.code === code;
}

function isErrorBody(data: unknown): data is ErrorBody {
  return typeof data === 'object' && data !== null && 'code' in data && 'message' in data;
}

/** A response without an ErrorBody came from a proxy or a Wi-Fi login page, so it must not sign anyone out. */
export function toResponseError(status: number, data: unknown): ApiError | NetworkError {
  return isErrorBody(data) ? new ApiError(status, data) : new NetworkError(`HTTP ${status} without an error body`);
}

export function toRequestError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  return error.response
    ? toResponseError(error.response.status, error.response.data)
    : new NetworkError(error.message, { cause: error });
}
