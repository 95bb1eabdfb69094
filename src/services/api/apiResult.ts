import * as v from 'valibot';

import { errorResponseSchema } from '../../domain/api/accountSchemas';
import type { HttpResponse } from './httpTransport';

export type ApiFailure =
  /** The server refused the request. `code` is normally an `ErrorCode`. */
  | { kind: 'rejected'; code: string; message: string }
  /** No response, a 5xx, or a response that is not from this API, such as a captive portal's. */
  | { kind: 'unreachable' };

export type ApiResult<Data> = { kind: 'ok'; data: Data } | ApiFailure;

function parseFailure(response: HttpResponse | null): ApiFailure {
  const isClientError = response !== null && response.status >= 400 && response.status < 500;
  if (isClientError && v.is(errorResponseSchema, response.body)) {
    const { code, message } = response.body.error;
    return { kind: 'rejected', code, message };
  }
  return { kind: 'unreachable' };
}

export function parseJsonResponse<Data>(
  response: HttpResponse | null,
  schema: v.GenericSchema<unknown, Data>,
): ApiResult<Data> {
  if (response === null || response.status >= 300) return parseFailure(response);
  const result = v.safeParse(schema, response.body, { abortEarly: true });
  return result.success ? { kind: 'ok', data: result.output } : { kind: 'unreachable' };
}

export function parseEmptyResponse(response: HttpResponse | null): ApiResult<null> {
  const isSuccess = response?.status === 202 || response?.status === 204;
  return isSuccess ? { kind: 'ok', data: null } : parseFailure(response);
}
