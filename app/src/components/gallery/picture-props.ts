/** A thumbnail that covers its parent. Whatever holds it carries the label. */
export interface PictureProps {
  itemId: string;
  uri: string;
  onError(): void;
}
