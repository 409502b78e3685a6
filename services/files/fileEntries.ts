import { requireNativeModule } from 'expo';
import { type Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Implemented in modules/backup-exclusion. */
interface BackupExclusionModule {
  excludeFromBackup(uri: string): void;
}

export function resolveFile(directory: Directory, fileName: string): File {
  if (/^\.{0,2}$|\//.test(fileName)) {
    throw new RangeError(`fileName must be a single path segment, received "${fileName}"`);
  }
  // `Paths.join` leaves these characters unescaped, and java.net.URI rejects them on Android.
  return new File(Paths.join(directory, fileName).replace(/[[\]^|]/g, encodeURIComponent));
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Creates `directory` if needed. Android needs no call: its manifest excludes all app files. */
export function createDirectoryWithoutBackup(directory: Directory): void {
  directory.create({ idempotent: true });
  if (Platform.OS === 'ios') {
    requireNativeModule<BackupExclusionModule>('BackupExclusion').excludeFromBackup(directory.uri);
  }
}
