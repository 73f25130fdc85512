import sanitizeFileName from 'sanitize-filename';
import { truncateText } from '@/domain/text';

/** At 4 bytes per code point, this leaves room for the extension within a file system's 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;
const FALLBACK_BASE_NAME = 'Weeknest';

function sanitizeName(name: string): string {
  return (
    sanitizeFileName(name, { replacement: ' ' })
      // "%" and "#" are legal in a file name, but corrupt it in an app that treats the path as a URL.
      .replace(/[%#\s]+/g, ' ')
      // A leading dot hides the file.
      .replace(/^[. ]+/, '')
      .trimEnd()
  );
}

export function createExportFileName(title: string, childName = ''): string {
  const baseName = [title, childName].map(sanitizeName).filter(Boolean).join(' - ');
  return `${truncateText(baseName, MAX_BASE_NAME_LENGTH).trimEnd() || FALLBACK_BASE_NAME}.png`;
}
