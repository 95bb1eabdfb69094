import axios, { isAxiosError } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  headers?: Record<string, string>;
  /** An `ArrayBuffer` is sent as it is, and anything else as JSON. */
  body?: unknown;
  responseType?: 'json' | 'arraybuffer';
  timeoutMs?: number;
}

export interface HttpResponse {
  status: number;
  /** A `Uint8Array` for the response type `arraybuffer`. */
  body: unknown;
}

/** Resolves with null when no response arrives. The server may still have run the request. */
export type HttpTransport = (request: HttpRequest) => Promise<HttpResponse | null>;

export function createHttpTransport(baseUrl: string): HttpTransport {
  return async ({ method, path, headers, body, responseType, timeoutMs = REQUEST_TIMEOUT_MS }) => {
    // iOS treats the `timeout` option of axios as an idle timer, so the request is aborted instead.
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), timeoutMs);
    try {
      const response = await axios.request<ArrayBuffer>({
        baseURL: baseUrl,
        url: path,
        method,
        // Without `false`, axios labels a POST that has no body as a form.
        headers: body === undefined ? { ...headers, 'Content-Type': false } : headers,
        data: body,
        responseType,
        signal: abortController.signal,
        validateStatus: null,
      });
      const { status, data } = response;
      return { status, body: responseType === 'arraybuffer' ? new Uint8Array(data) : data };
    } catch (error) {
      if (isAxiosError(error)) return null;
      throw error;
    } finally {
      clearTimeout(timer);
    }
  };
}
