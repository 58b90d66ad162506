import Constants from 'expo-constants';

import { devSettings } from './dev-settings';
import { createHttpMentorClient } from '../src/infrastructure/mentor/http-mentor-client';
import type { MentorClient } from '../src/infrastructure/mentor/mentor-client';

/** The real client, aimed at the dev server on the computer that runs Metro. */
export const devMentorClient: MentorClient = {
  isOnline: () => createClientFromSettings().isOnline(),
  requestReply: (...parameters) => createClientFromSettings().requestReply(...parameters),
};

function createClientFromSettings(): MentorClient {
  const { serverPort, mentorBehavior } = devSettings.getState();
  const [hostName] = (Constants.expoConfig?.hostUri ?? '127.0.0.1').split(':');
  return createHttpMentorClient(`http://${hostName}:${serverPort}`, (request) => {
    request.headers.set('X-Fake-AI-Behavior', mentorBehavior);
    return fetch(request);
  });
}
