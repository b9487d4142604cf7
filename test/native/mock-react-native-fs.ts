/** Stands in for react-native-fs in the tests of src/native. */
export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/files';
export const LibraryDirectoryPath = '/Library';

export const copyFile = jest.fn(async () => {});
export const downloadFile = jest.fn();
export const exists = jest.fn(async () => true);
export const mkdir = jest.fn(async () => {});
export const moveFile = jest.fn(async () => {});
export const readdir = jest.fn(async () => []);
export const stopDownload = jest.fn();
export const unlink = jest.fn(async () => {});
