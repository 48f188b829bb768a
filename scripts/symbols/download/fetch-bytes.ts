import retry from "async-retry";

const REQUEST_TIMEOUT_MS = 300_000;
const RETRY_COUNT = 4;

export interface FetchOptions {
  /** The delay before the first retry. It doubles with each further one. */
  retryDelayMs: number;
  /** Throws for a body that is not the expected file, such as a captive portal's page. */
  validateBody(bytes: Buffer): unknown;
}

async function requestBytes(url: string, { validateBody }: FetchOptions): Promise<Buffer | null> {
  const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }).catch((error: unknown) => {
    throw new Error(`cannot reach ${new URL(url).host}; check the internet connection`, { cause: error });
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  if (response.status === 404) {
    return null;
  }
  if (!response.ok) {
    throw new Error(`the response has status ${response.status}`);
  }
  try {
    await validateBody(bytes);
  } catch (error) {
    throw new Error("the response is not the expected file", { cause: error });
  }
  return bytes;
}

/** Returns the body at `url`, or null for status 404. Every other failure is retried RETRY_COUNT times. */
export function fetchOptionalBytes(url: string, options: FetchOptions): Promise<Buffer | null> {
  return retry(() => requestBytes(url, options), { retries: RETRY_COUNT, minTimeout: options.retryDelayMs }).catch(
    (error: Error) => {
      throw new Error(`Download of ${url} failed: ${error.message}`, { cause: error });
    },
  );
}

export async function fetchBytes(url: string, options: FetchOptions): Promise<Buffer> {
  const bytes = await fetchOptionalBytes(url, options);
  if (bytes === null) {
    throw new Error(`Download of ${url} failed: the response has status 404`);
  }
  return bytes;
}
