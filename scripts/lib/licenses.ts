export const LICENSE_INDEX_PATH = 'src/features/settings/licenses.json';

export interface LicenseText {
  copyright: string;
  body: string;
}

export interface PackageLicense extends LicenseText {
  name: string;
  /** SPDX identifier. */
  license: string;
}

export interface LicenseIndex {
  texts: string[];
  packages: { name: string; license: string; copyright: string; textIndex: number }[];
}

const TITLE_LINE = /^[# (]*(the )?(MIT|ISC) licen[cs]e( \(MIT\))?[):]?$/i;
const HORIZONTAL_RULE_LINE = /^[-=]{3,}$/;
// The lookahead excludes prose such as "Copyright and related rights", and the Apache License's "Copyright [yyyy]".
const COPYRIGHT_PARAGRAPH = /^copyright (?!and |\[)/i;
// Some MIT files have no blank line between the notice and this sentence.
const MIT_GRANT_LINE = /^Permission is hereby granted/m;

function splitParagraphs(text: string): string[] {
  return text
    .replace(MIT_GRANT_LINE, '\n$&')
    .split('\n')
    .map((line) => line.trim())
    .map((line) => (TITLE_LINE.test(line) || HORIZONTAL_RULE_LINE.test(line) ? '' : line))
    .join('\n')
    .trim()
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' '));
}

/** Removes hard line wraps and separates the copyright notices, so that equal terms have an equal `body`. */
export function parseLicenseText(text: string): LicenseText {
  const paragraphs = splitParagraphs(text);
  const notices = paragraphs.filter((paragraph) => COPYRIGHT_PARAGRAPH.test(paragraph));
  return {
    copyright: [...new Set(notices.flatMap((notice) => notice.split(/ (?=Copyright )/)))].join('\n'),
    body: paragraphs.filter((paragraph) => !notices.includes(paragraph)).join('\n\n'),
  };
}

/** Stores each distinct body once, and one entry for a package that is installed in several versions. */
export function createLicenseIndex(licenses: PackageLicense[]): LicenseIndex {
  const uniqueLicenses = [...new Map(licenses.map((license) => [license.name, license])).values()];
  const texts = [...new Set(uniqueLicenses.map((license) => license.body))];
  return {
    texts,
    packages: uniqueLicenses.map(({ body, ...fields }) => ({ ...fields, textIndex: texts.indexOf(body) })),
  };
}
