const DEFAULT_TIMEOUT_MS = 10_000;

/** Resolves to `fallback` when `call` throws or times out, so that one call cannot stop a queue. */
export async function callPort<Result>(
  name: string,
  call: () => Promise<Result>,
  fallback: Result,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
  });
  try {
    return await Promise.race([call(), timeout]);
  } catch (error) {
    console.warn(`${name} failed`, error);
    return fallback;
  } finally {
    clearTimeout(timer);
  }
}

/** `callPort` for a call without a result. Resolves to whether it succeeded. */
export function runPortCall(name: string, call: () => Promise<void>): Promise<boolean> {
  return callPort(name, () => call().then(() => true), false);
}
