import { rootCertificates } from 'node:tls';

import { Agent, fetch, type Response } from 'undici';

export interface HttpRequest {
  url: string;
  /** The limit on the body after decompression. */
  maxBytes: number;
  method?: 'GET' | 'POST';
  headers?: Record<string, string>;
  body?: string;
}

export interface HttpResponse {
  status: number;
  body: Buffer<ArrayBuffer>;
}

export interface HttpClient {
  /** Rejects with an `UpstreamError` unless a whole 2xx response arrives within the limits. */
  request(request: HttpRequest): Promise<HttpResponse>;
  /** Aborts pending requests and refuses later ones. */
  close(): Promise<void>;
}

export interface HttpClientOptions {
  userAgent: string;
  /** Covers the whole exchange, so a body that trickles in times out too. */
  timeoutMs: number;
  /** PEM. Trusted by this client only, which then follows no redirect to another host. */
  extraCertificateAuthority?: string;
}

/** A feed could not be read. Unless a route catches it, the client receives a 502. */
export class UpstreamError extends Error {
  override readonly name = 'UpstreamError';
  /** The feed's HTTP status, if that was the failure. */
  readonly status: number | undefined;

  constructor(message: string, options: ErrorOptions & { status?: number } = {}) {
    super(message, options);
    this.status = options.status;
  }
}

async function readBody(response: Response, maxBytes: number): Promise<Buffer<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw new Error(`The body exceeds ${maxBytes} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const { userAgent, timeoutMs, extraCertificateAuthority } = options;
  const ca = extraCertificateAuthority && [...rootCertificates, extraCertificateAuthority];
  const dispatcher = new Agent({ connect: { ca } });

  async function request({ url, maxBytes, headers, ...init }: HttpRequest): Promise<HttpResponse> {
    let status: number;
    try {
      const response = await fetch(url, {
        ...init,
        dispatcher,
        headers: { 'User-Agent': userAgent, ...headers },
        redirect: ca ? 'error' : 'follow',
        signal: AbortSignal.timeout(timeoutMs),
      });
      status = response.status;
      if (response.ok) return { status, body: await readBody(response, maxBytes) };
      await response.body?.cancel();
    } catch (cause) {
      throw new UpstreamError(`The request to ${url} failed`, { cause });
    }
    throw new UpstreamError(`${url} responded with status ${status}`, { status });
  }

  return { request, close: () => dispatcher.destroy() };
}
