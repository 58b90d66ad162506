import type { paths } from '@firsthand/api-types';
import createClient from 'openapi-fetch';

import type { MentorClient } from './mentor-client';
import { isOnline } from '../connectivity';

/** With a null `baseUrl`, as in a build without a server address, every request rejects. */
export function createHttpMentorClient(
  baseUrl: string | null,
  sendRequest: (request: Request) => Promise<Response> = fetch,
): MentorClient {
  return {
    isOnline,
    async requestReply(body, purchaseProof, signal) {
      if (!baseUrl) throw new Error('baseUrl of the mentor server is not configured');
      const { data, response } = await createClient<paths>({ baseUrl, fetch: sendRequest }).POST(
        '/mentor',
        {
          body,
          headers: { Authorization: `Bearer ${purchaseProof}` },
          signal,
        },
      );
      if (!data?.reply)
        throw new Error(`POST /mentor returned status ${response.status} without a reply`);
      return data.reply;
    },
  };
}
