import { Buffer } from 'buffer';
import type { ApiSchemas, Entitlement, User } from '@/services/api/types';

/** Its body tells the developer how to allow this phone. */
const FORBIDDEN_STATUS = 403;

/** A model's reading of a page. Uncertain words are written as `[[word]]`. */
export type RecognitionReply = Omit<ApiSchemas['Recognition'], 'lowConfidenceSpans'>;

type ReplyName = 'recognition' | 'day_reflection' | 'week_reflection' | 'month_reflection';

interface ModelBehavior {
  replyNames?: ReplyName[];
  delayMs?: number;
  status?: number;
  finishReason?: string;
  refusal?: string;
  content?: string;
}

interface ModelStatus {
  isStandIn: boolean;
  name: string;
  requestCounts: Partial<Record<ReplyName, number>>;
}

interface ReceivedMail {
  to: string;
  text: string;
  token: string;
  code: string;
}

/** A client for the development server's `/dev` routes, used by the dev menu and the tests. */
export class DevApi {
  constructor(
    private readonly serverUrl: string,
    private readonly fetchResponse: typeof fetch = (input, init) => fetch(input, init),
  ) {}

  async sendRequest(
    method: string,
    path: string,
    body?: object,
    sessionToken?: string,
  ): Promise<Response> {
    const response = await this.fetchResponse(`${this.serverUrl}/dev${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
      },
      body: JSON.stringify(body),
    });
    if (response.status === FORBIDDEN_STATUS) throw new Error(await response.text());
    if (!response.ok)
      throw new Error(`${method} /dev${path} answered with status ${response.status}`);
    return response;
  }

  async createSession(email: string): Promise<{ sessionToken: string; user: User }> {
    return (await this.sendRequest('POST', '/sessions', { email })).json();
  }

  async setEntitlementStatus(sessionToken: string, status: Entitlement['status']): Promise<void> {
    await this.sendRequest('PUT', '/entitlement', { status }, sessionToken);
  }

  getInboxUrl(): string {
    return `${this.serverUrl}/dev/inbox`;
  }

  /** Returns the newest mail first. */
  async listMails(recipient?: string): Promise<ReceivedMail[]> {
    const query = recipient ? `?to=${encodeURIComponent(recipient)}` : '';
    return (await this.sendRequest('GET', `/mails${query}`)).json();
  }

  async getModelStatus(): Promise<ModelStatus> {
    return (await this.sendRequest('GET', '/model')).json();
  }

  async setModelBehavior(behavior: ModelBehavior): Promise<void> {
    await this.sendRequest('PUT', '/model/behavior', behavior);
  }

  /** Restores the model's normal behavior, and clears its request counts and the rate limits. */
  async resetStandIns(): Promise<void> {
    await this.sendRequest('POST', '/model/reset');
    await this.sendRequest('POST', '/rate-limits/reset');
  }

  /** Makes the stand-in model answer `image` with `reply`. */
  async addKnownPage(image: Uint8Array, reply: RecognitionReply): Promise<void> {
    await this.sendRequest('POST', '/model/known-pages', {
      image: Buffer.from(image).toString('base64'),
      reply,
    });
  }

  /** Returns a JPEG of `text` in a handwriting font, which the stand-in model reads as `text`. */
  async drawSamplePage(text: string, reply?: Partial<RecognitionReply>): Promise<Uint8Array> {
    const body = { text, languages: ['en'], writtenDate: null, ...reply };
    const response = await this.sendRequest('POST', '/model/sample-pages', body);
    return new Uint8Array(await response.arrayBuffer());
  }
}
