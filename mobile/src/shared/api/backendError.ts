/**
 * `unreachable`: no address is configured, there is no connection, or the request timed out.
 * `refused`: the server answered with an error status. `malformed`: the body broke its contract.
 */
export type BackendErrorKind = 'unreachable' | 'refused' | 'malformed';

export class BackendError extends Error {
  readonly kind: BackendErrorKind;

  constructor(kind: BackendErrorKind, path: string, cause?: unknown) {
    super(`GET ${path} failed: ${kind}`, { cause });
    this.name = 'BackendError';
    this.kind = kind;
  }
}
