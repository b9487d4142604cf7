import { exists, unlink } from '@dr.pogodin/react-native-fs';

export async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}
