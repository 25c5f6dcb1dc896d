import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

interface MockResponse {
  status?: number;
  /** An object is sent as JSON, and a string as it is. */
  body?: unknown;
  delayMs?: number;
}

/** Node's own timeout signal ignores fake timers. On a phone, Expo builds it like this. */
function createTimeoutSignal(timeoutMs: number) {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), timeoutMs);
  return controller.signal;
}

/** Replaces the transport below axios, and returns the mock that receives each request. */
export function mockBackend({ status = 200, body, delayMs = 0 }: MockResponse) {
  const adapter = jest.fn(async (config: InternalAxiosRequestConfig) => {
    await new Promise((resolve, reject) => {
      setTimeout(resolve, delayMs);
      config.signal?.addEventListener?.('abort', () => reject(new axios.CanceledError()));
    });
    const response = {
      status,
      statusText: '',
      headers: {},
      config,
      data: typeof body === 'string' ? body : JSON.stringify(body),
    };
    if (!config.validateStatus?.(status)) throw new AxiosError(`Request failed: status=${status}`);
    return response;
  });
  axios.defaults.adapter = adapter;
  jest.spyOn(AbortSignal, 'timeout').mockImplementation(createTimeoutSignal);
  return adapter;
}
