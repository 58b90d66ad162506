import { getNetworkStateAsync } from 'expo-network';

import { createHttpMentorClient } from './http-mentor-client';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

const BODY = { day: { outcome: 'Send the drawings' }, valueName: null };

function setUpClient(status, responseBody) {
  const sendRequest = jest.fn(async () => new Response(responseBody, { status }));
  const client = createHttpMentorClient('https://mentor.test/', sendRequest);
  return {
    sendRequest,
    requestReply: () => client.requestReply(BODY, 'proof', new AbortController().signal),
  };
}

test('posts the day with the proof as bearer', async () => {
  const { sendRequest, requestReply } = setUpClient(200, '{"reply":"Why?"}');
  await requestReply();

  const [request] = sendRequest.mock.lastCall;
  expect(`${request.method} ${request.url}`).toBe('POST https://mentor.test/mentor');
  expect(request.headers.get('Authorization')).toBe('Bearer proof');
  expect(await request.json()).toEqual(BODY);
});

test('returns the reply', async () => {
  expect(await setUpClient(200, '{"reply":"Why?"}').requestReply()).toBe('Why?');
});

test.each([401, 403, 429, 502])('rejects on status %i', async (status) => {
  await expect(setUpClient(status, '{}').requestReply()).rejects.toThrow(`status ${status}`);
});

test('is offline on a network without internet access', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await createHttpMentorClient(null).isOnline()).toBe(false);
});
