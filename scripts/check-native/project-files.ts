import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { DOMParser, type Element, onWarningStopParsing } from '@xmldom/xmldom';

/** Lists the paths under `directory`, at any depth, that match `pattern`. */
export function listPaths(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => pattern.test(relativePath))
    .map((relativePath) => path.join(directory, relativePath));
}

/** Returns every element in document order. Throws when the XML is malformed. */
export function readXmlElements(filePath: string): Element[] {
  const xml = readFileSync(filePath, 'utf8');
  try {
    return [
      ...new DOMParser({ onError: onWarningStopParsing }).parseFromString(xml, 'text/xml').getElementsByTagName('*'),
    ];
  } catch (cause) {
    throw new Error(`Malformed XML in ${filePath}`, { cause });
  }
}

export function readPlist<Contents>(filePath: string): Contents {
  // plist.parse tolerates malformed XML that Xcode rejects.
  readXmlElements(filePath);
  return plist.parse(readFileSync(filePath, 'utf8'));
}

/** Lists the file name of each font family that the source code names. */
export function listRequiredFonts(rootDirectory: string): string[] {
  const fontFamilies = listPaths(path.join(rootDirectory, 'src'), /\.tsx?$/).flatMap(
    (filePath) => readFileSync(filePath, 'utf8').match(/Pretendard-\w+/g) ?? [],
  );
  return [...new Set(fontFamilies)].map((fontFamily) => `${fontFamily}.otf`);
}
