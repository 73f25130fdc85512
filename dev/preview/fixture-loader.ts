import type { AppData } from '@/domain/schemas';
import type { FakeStorage } from '@dev/fakes/fake-storage';
import { createExtremeFixture } from '@dev/fixtures/extreme';
import { createFamilyFixture } from '@dev/fixtures/family';
import { generateAppData } from '@dev/fixtures/generated';

export const FIXTURES: Record<string, () => AppData> = {
  family: createFamilyFixture,
  crowded: () => generateAppData(120),
  large: () => generateAppData(1200),
  extreme: createExtremeFixture,
};

/** Stores the data named by `?fixture=`, and removes the parameter so that a reload keeps later edits. */
export function loadRequestedFixture(storage: FakeStorage): void {
  const url = new URL(location.href);
  const fixtureName = url.searchParams.get('fixture');
  if (fixtureName === null) return;
  const createFixture = FIXTURES[fixtureName];
  if (!createFixture) throw new Error(`Unknown fixture: ${fixtureName}`);
  storage.seedAppData(createFixture());
  url.searchParams.delete('fixture');
  history.replaceState(null, '', url);
}
