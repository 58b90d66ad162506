/** Maximum lengths in Unicode code points, counted after `sanitizeText`. */
export const TEXT_LIMITS = { name: 60, title: 200, clause: 500, body: 10_000 } as const;

interface TextRule {
  limit: number;
  /** The error for empty text. Without it the text is optional. */
  requiredMessage?: string;
}

/** Trims `text` and removes NUL, at which SQLite on iOS truncates a string. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

export function sanitizeOptionalText(text: string): string | null {
  return sanitizeText(text) || null;
}

export function getTextLength(text: string): number {
  return Array.from(sanitizeText(text)).length;
}

/** Returns the message to show beside the field, or undefined when `text` is valid. */
export function validateText(
  text: string,
  { limit, requiredMessage }: TextRule,
): string | undefined {
  const length = getTextLength(text);
  if (length === 0) return requiredMessage;
  if (length <= limit) return undefined;
  return `Keep this to ${limit.toLocaleString()} characters. It has ${length.toLocaleString()}.`;
}

/** The round trip maps ẞ to ß and ß to ss; the replacement makes sigma independent of its position. */
function foldCase(text: string): string {
  return text.toLowerCase().toUpperCase().toLowerCase().replaceAll('ς', 'σ');
}

/** Two names with the same key are the same name. */
export function getNameKey(name: string): string {
  return foldCase(sanitizeText(name).normalize('NFKC')).replace(/\s+/g, ' ');
}

/** Removes the differences that search ignores: case, accents and the style of quotation marks. */
export function normalizeSearchText(text: string): string {
  return foldCase(text.normalize('NFD').replace(/[\u0300-\u036f]/g, ''))
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”]/g, '"');
}

export function buildSearchText(texts: readonly (string | null)[]): string {
  return normalizeSearchText(texts.filter(Boolean).join('\n'));
}
