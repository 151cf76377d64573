import axios, { isAxiosError, type AxiosResponse } from 'axios';

import { BackendError } from './backendError';

const DEFAULT_TIMEOUT_MS = 10_000;

export interface BackendRequest<Result> {
  path: string;
  params?: object;
  responseType?: 'json' | 'arraybuffer';
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Receives the fraction of the body that has arrived, or 0 while its length is unknown. */
  onProgress?: (fraction: number) => void;
  /** Validates the response and throws when it breaks the contract. Header names are lower case. */
  parse: (body: unknown, headers: Record<string, unknown>) => Result;
}

export interface BackendClient {
  /** Without a trailing slash; null in a build that has no server. */
  baseUrl: string | null;
  /** Rejects only with `BackendError`. */
  get<Result>(request: BackendRequest<Result>): Promise<Result>;
}

export function createBackendClient(url: string | undefined): BackendClient {
  const baseUrl = url ? url.replace(/\/+$/, '') : null;

  async function sendRequest(request: BackendRequest<unknown>): Promise<AxiosResponse<unknown>> {
    const { path, params, responseType, signal, onProgress } = request;
    if (!baseUrl) throw new BackendError('unreachable', path);
    try {
      return await axios.get(baseUrl + path, {
        params,
        responseType,
        signal,
        timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        onDownloadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
      });
    } catch (error) {
      const hasResponse = isAxiosError(error) && error.response !== undefined;
      throw new BackendError(hasResponse ? 'refused' : 'unreachable', path, error);
    }
  }

  return {
    baseUrl,
    async get(request) {
      const { data, headers } = await sendRequest(request);
      try {
        return request.parse(data, headers);
      } catch (error) {
        throw new BackendError('malformed', request.path, error);
      }
    },
  };
}
