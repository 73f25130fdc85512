import { labelChildren } from '@/domain/export/child-labels';
import { createChildFixture } from '@dev/fixtures/builders';

function labelNames(names) {
  return labelChildren(names.map((name, index) => createChildFixture({ id: `child-${index}`, name })));
}

it.each([
  { names: ['Mia', 'leo'], expected: ['M', 'L'] },
  { names: ['Mia', 'Max', 'Leo'], expected: ['Mi', 'Ma', 'L'] },
  { names: ['Anna Lee', 'Anna Kim'], expected: ['AL', 'AK'] },
  { names: ['김민준', '김민서'], expected: ['민준', '민서'] },
  { names: ['Mark', 'Mary'], expected: ['M1', 'M2'] },
  { names: ['👩‍🚀 Jun', 'Mo'], expected: ['👩‍🚀', 'M'] },
])('abbreviates $names as $expected', ({ names, expected }) => {
  expect(labelNames(names).map((child) => child.abbreviation)).toEqual(expected);
});

it('numbers two children with the same name', () => {
  expect(labelNames(['Mia', 'Leo', 'Mia']).map((child) => child.name)).toEqual(['Mia 1', 'Leo', 'Mia 2']);
});
