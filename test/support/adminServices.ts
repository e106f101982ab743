import type { AdminConnection } from '../../dev/emulators/connectAdminSdk';

import { connectAdminSdk } from '../../dev/emulators/connectAdminSdk';
import { addFileCleanup } from './cleanup';

let connection: AdminConnection | undefined;

/** Returns the Admin SDK connection of the current test file. */
export function getAdminServices() {
  if (!connection) {
    connection = connectAdminSdk();
    addFileCleanup(connection.close);
  }
  return connection;
}
