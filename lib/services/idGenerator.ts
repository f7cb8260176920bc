export interface IdGenerator {
  /** Returns a random, lowercase version 4 UUID. */
  createId(): string;
}
