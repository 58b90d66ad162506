import { File, Paths } from 'expo-file-system';

import type { WidgetSnapshot } from '../../../domain/widget-content';

/** Increment the version when `WidgetSnapshot` changes: the handler can run before an updated app does. */
const FILE_NAME = 'widget-snapshot-v1.json';

/** Null deletes the file. */
export function writeSnapshot(snapshot: WidgetSnapshot | null): void {
  const file = new File(Paths.document, FILE_NAME);
  if (snapshot) file.write(JSON.stringify(snapshot));
  else if (file.exists) file.delete();
}

/** Returns null when the file is missing or truncated. The next launch writes it again. */
export function readSnapshot(): WidgetSnapshot | null {
  try {
    return JSON.parse(new File(Paths.document, FILE_NAME).textSync()) as WidgetSnapshot;
  } catch {
    return null;
  }
}
