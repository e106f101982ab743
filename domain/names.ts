import { MAX_NAME_LENGTH } from './limits';

/** For a name from the Firebase console: the rules refuse a record whose author name is longer. */
export function truncateName(name: string): string {
  return name.slice(0, MAX_NAME_LENGTH);
}
