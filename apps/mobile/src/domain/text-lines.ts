import { sanitizeText } from './text';

export function hasLine(text: string, line: string): boolean {
  return `\n${text}\n`.includes(`\n${line}\n`);
}

export function appendUniqueLine(text: string, line: string): string {
  if (sanitizeText(text) === '') return line;
  return hasLine(text, line) ? text : `${text.trimEnd()}\n${line}`;
}
