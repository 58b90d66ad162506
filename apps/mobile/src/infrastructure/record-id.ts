import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

export function createRecordId(): string {
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}
