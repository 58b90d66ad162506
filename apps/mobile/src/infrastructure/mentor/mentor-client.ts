import type { components } from '@firsthand/api-types';

export type MentorRequest = components['schemas']['MentorRequest'];

export interface MentorClient {
  isOnline(): Promise<boolean>;
  /** Rejects on any response but a reply, and when `signal` aborts. */
  requestReply(request: MentorRequest, purchaseProof: string, signal: AbortSignal): Promise<string>;
}
