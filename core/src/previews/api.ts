export interface MediaApi {
  /** A URL that shows the item's thumbnail, or null if it has none. */
  thumbnailUrl(itemId: string): Promise<string | null>;
}
