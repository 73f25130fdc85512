import { createExportFileName } from '@/domain/export/file-name';

it.each([
  ['Spring term', undefined, 'Spring term.png'],
  ['Spring term', 'Mia', 'Spring term - Mia.png'],
  ['Mia / Leo: 50% #1?', undefined, 'Mia Leo 50 1.png'],
  ['1학기 시간표', '민준', '1학기 시간표 - 민준.png'],
  ['../../term', undefined, 'term.png'],
  ['???', 'Mia', 'Mia.png'],
  ['???', undefined, 'Weeknest.png'],
])('converts title %j and childName %j to %j', (title, childName, expectedName) => {
  expect(createExportFileName(title, childName)).toBe(expectedName);
});

it('stays within 255 bytes for the longest names', () => {
  expect(Buffer.byteLength(createExportFileName('🎹'.repeat(40), '🦊'.repeat(30)))).toBeLessThanOrEqual(255);
});
