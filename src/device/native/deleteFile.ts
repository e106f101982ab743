import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** Unlike `unlink`, resolves when `path` does not exist. */
export async function deleteFile(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
