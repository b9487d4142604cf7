import { v4 as createUuid } from 'uuid';
import type { SecureStorage } from '../services/storage';

const INSTALL_ID_KEY = 'installId';

/** Returns the random id by which the API knows this install, creating it once. */
export async function loadInstallId(
  secureStorage: SecureStorage,
): Promise<string> {
  const storedId = await secureStorage.getItem(INSTALL_ID_KEY);
  if (storedId !== null) {
    return storedId;
  }
  const installId = createUuid();
  await secureStorage.setItem(INSTALL_ID_KEY, installId);
  return installId;
}
