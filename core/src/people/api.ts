export const MAX_PERSON_NAME = 100;

/** A face's centre and size, as fractions of the picture's width and height. */
export interface FaceBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Face {
  id: string;
  itemId: string;
  box: FaceBox;
}

export interface Person {
  id: string;
  name: string | null;
  /** Photos in the gallery. Someone who shows only in hidden or trashed ones is not listed. */
  count: number;
  cover: Face;
}

/** Choices show at once, reach the account's other devices encrypted, and outlast the index. */
export interface PeopleApi {
  /** The named first, then by how often they show. */
  list(): Promise<Person[]>;
  /** Newest first. */
  faces(personId: string): Promise<Face[]>;
  /** An empty name takes the name away. Throws `invalid_name` past 100 characters. */
  rename(personId: string, name: string): Promise<void>;
  /** The second becomes part of the first, which keeps its name if it has one. */
  merge(personId: string, otherId: string): Promise<void>;
  /** The face then belongs to nobody. Its photo stays. */
  removeFace(faceId: string): Promise<void>;
}
