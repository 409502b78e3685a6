// jest-expo supplies expo-file-system's own in-memory native module.
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export const mockExcludeFromBackup = jest.fn();

if (Platform.OS === 'ios') {
  globalThis.expo.modules.BackupExclusion = { excludeFromBackup: mockExcludeFromBackup };
}

beforeEach(() => {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
  mockExcludeFromBackup.mockClear();
});

export function listNames(directory: Directory): string[] {
  return directory.list().map(({ name }) => name);
}

export function getDocumentDirectoryUri(name: string): string {
  return new Directory(Paths.document, name).uri;
}
