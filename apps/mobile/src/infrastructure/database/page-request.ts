/** Asks for up to `limit` items that follow `lastItem`, which is null for the first page. */
export interface PageRequest<Item> {
  lastItem: Item | null;
  limit: number;
}
