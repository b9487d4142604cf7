import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

/** The directory that every service path is relative to. */
export function getRootDirectory(): string {
  return Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/Application Support/Lipcue`
    : `${DocumentDirectoryPath}/lipcue`;
}

export function resolvePath(path: string): string {
  return `${getRootDirectory()}/${path}`;
}

export function toFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export function resolveUri(path: string): string {
  return toFileUri(resolvePath(path));
}
