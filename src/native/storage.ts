import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services/storage';

/**
 * The default instance is excluded from iCloud backups, like the files that its
 * records name. A restored phone therefore has no record without its file.
 */
export const storage: KeyValueStorage = AsyncStorage;
