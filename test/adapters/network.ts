import { createStore } from 'zustand/vanilla';
import type { Connectivity, Dependencies } from '@/services/dependencies';

/** Receives each request with a function that forwards it to the server. */
export type Interceptor = (
  request: Request,
  forwardRequest: () => Promise<Response>,
) => Promise<Response>;

export class TestNetwork {
  /** `<METHOD> <path>` of each request that the phone made while online. */
  readonly requestLog: string[] = [];
  interceptor: Interceptor | null = null;

  private readonly isOnline = createStore(() => true);

  constructor(private readonly nodeFetch: Dependencies['fetch']) {}

  readonly connectivity: Connectivity = {
    checkIsOnline: async () => this.isOnline.getState(),
    subscribe: (listener) => {
      listener(this.isOnline.getState());
      return this.isOnline.subscribe(listener);
    },
  };

  readonly fetch: Dependencies['fetch'] = async (request, options) => {
    if (!this.isOnline.getState()) throw new TypeError('Network request failed');
    this.requestLog.push(`${request.method} ${new URL(request.url).pathname}`);
    const forwardRequest = (): Promise<Response> => this.nodeFetch(request, options);
    return this.interceptor ? this.interceptor(request, forwardRequest) : forwardRequest();
  };

  setIsOnline(isOnline: boolean): void {
    this.isOnline.setState(isOnline);
  }
}
