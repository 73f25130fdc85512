import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readPackageLicense } from '../../scripts/lib/package-license';

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'package-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function writePackage(manifest, licenseText = '') {
  writeFileSync(path.join(directory, 'package.json'), JSON.stringify({ name: 'sample', ...manifest }));
  if (licenseText) writeFileSync(path.join(directory, 'LICENSE'), licenseText);
}

it("reads the notice and the terms from the package's license file", () => {
  writePackage({ license: 'MIT' }, 'Copyright 2020 Ada\n\nTerms.');

  expect(readPackageLicense(directory)).toEqual({
    name: 'sample',
    license: 'MIT',
    copyright: 'Copyright 2020 Ada',
    body: 'Terms.',
  });
});

it('uses the standard text when the package has no license file', () => {
  writePackage({ licenses: [{ type: 'MIT' }] });

  expect(readPackageLicense(directory).body).toMatch(/^Permission is hereby granted/);
});

it('replaces a short Apache-2.0 notice with the full text', () => {
  writePackage({ license: 'Apache-2.0' }, 'Licensed under the Apache License.');

  expect(readPackageLicense(directory).body).toContain('END OF TERMS AND CONDITIONS');
});

it('selects ISC from "WTFPL OR ISC"', () => {
  writePackage({ license: 'WTFPL OR ISC' }, 'YOU WANT TO PUBLIC LICENSE');

  expect(readPackageLicense(directory)).toMatchObject({
    license: 'ISC',
    body: expect.stringMatching(/^Permission to use/),
  });
});

it('throws when the package declares no license', () => {
  writePackage({});

  expect(() => readPackageLicense(directory)).toThrow('Package sample declares no license');
});
