import type { Interceptor } from './adapters/network';
import type { TestPhone } from './TestPhone';

export const UPLOAD_PATTERN = /^PUT \/pages\/[^/]+$/;

/** Applies `interceptor` to the requests whose `<METHOD> <path>` matches `pattern`. */
export function interceptRequests(phone: TestPhone, pattern: RegExp, interceptor: Interceptor) {
  phone.network.interceptor = (request, forwardRequest) =>
    pattern.test(`${request.method} ${new URL(request.url).pathname}`)
      ? interceptor(request, forwardRequest)
      : forwardRequest();
}

/** Like `interceptRequests`, for one request. */
export function interceptNextRequest(phone: TestPhone, pattern: RegExp, interceptor: Interceptor) {
  interceptRequests(phone, pattern, (request, forwardRequest) => {
    phone.network.interceptor = null;
    return interceptor(request, forwardRequest);
  });
}

export const dropRequest: Interceptor = async () => {
  throw new TypeError('Network request failed');
};

export const dropResponse: Interceptor = async (request, forwardRequest) => {
  await (await forwardRequest()).arrayBuffer();
  return dropRequest(request, forwardRequest);
};

export function countRequests(phone: TestPhone, pattern: RegExp) {
  return phone.network.requestLog.filter((entry) => pattern.test(entry)).length;
}
