// Stands in for @dr.pogodin/react-native-fs, which publishes no mock.

export const CachesDirectoryPath = '/app/cache';
export const DocumentDirectoryPath = '/app/documents';
export const copyFile = jest.fn(async () => {});
export const exists = jest.fn(async () => true);
export const mkdir = jest.fn(async () => {});
export const moveFile = jest.fn(async () => {});
export const unlink = jest.fn(async () => {});
export const writeFile = jest.fn(async () => {});
