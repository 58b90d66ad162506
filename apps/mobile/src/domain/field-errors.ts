/** The message to show beside each invalid field. */
export type FieldErrors<Fields> = { [Name in keyof Fields]?: string };

export function hasFieldErrors<Fields>(errors: FieldErrors<Fields>): boolean {
  return Object.values(errors).some(Boolean);
}
