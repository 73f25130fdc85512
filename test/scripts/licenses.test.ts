import { createLicenseIndex, parseLicenseText } from '../../scripts/lib/licenses';

describe('parseLicenseText', () => {
  it('separates the copyright notice from the body and drops the title', () => {
    expect(parseLicenseText('The MIT License (MIT)\n\nCopyright (c) 2020 Ada\n\nTerms.\n')).toEqual({
      copyright: 'Copyright (c) 2020 Ada',
      body: 'Terms.',
    });
  });

  it('removes line wraps inside a paragraph and keeps paragraph breaks', () => {
    expect(parseLicenseText('First\r\n   paragraph.\r\n\r\nSecond.').body).toBe('First paragraph.\n\nSecond.');
  });

  it('keeps the MIT grant in the body when no blank line follows the notice', () => {
    expect(parseLicenseText('Copyright 2020 Ada\nPermission is hereby granted.').body).toBe(
      'Permission is hereby granted.',
    );
  });

  it('puts each of several notices on its own line', () => {
    expect(parseLicenseText('Copyright 2020 Ada\nCopyright 2021 Bo').copyright).toBe(
      'Copyright 2020 Ada\nCopyright 2021 Bo',
    );
  });

  it.each(['Copyright [yyyy] [name]', 'Copyright and related rights are waived.'])('keeps "%s" in the body', (text) => {
    expect(parseLicenseText(text)).toEqual({ copyright: '', body: text });
  });
});

describe('createLicenseIndex', () => {
  const createLicense = (name, body) => ({ name, body, license: 'MIT', copyright: '' });

  it('stores a shared body once', () => {
    const index = createLicenseIndex([createLicense('a', 'MIT'), createLicense('b', 'ISC'), createLicense('c', 'MIT')]);

    expect(index).toMatchObject({
      texts: ['MIT', 'ISC'],
      packages: [{ textIndex: 0 }, { textIndex: 1 }, { textIndex: 0 }],
    });
  });

  it('lists a package that is installed twice once', () => {
    expect(createLicenseIndex([createLicense('a', 'MIT'), createLicense('a', 'MIT')]).packages).toHaveLength(1);
  });
});
