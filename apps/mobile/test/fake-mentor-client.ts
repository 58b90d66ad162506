export const MENTOR_REPLY = 'What would you do first tomorrow?';

export function createFakeMentorClient() {
  return { isOnline: jest.fn(async () => true), requestReply: jest.fn(async () => MENTOR_REPLY) };
}
