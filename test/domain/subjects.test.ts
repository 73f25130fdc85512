import { deleteSubject, saveSubject } from '@/domain/subjects';
import { createAppDataFixture, createBlockFixture, createSettingsFixture } from '@dev/fixtures/builders';
import { createContextFixture } from '@test/support/update-context';
import { catchValidationError } from '@test/support/validation';

function saveSubjectName(id, name) {
  return saveSubject(createAppDataFixture(), { id, name, colorKey: 'mint' }, createContextFixture());
}

describe('saveSubject', () => {
  it('appends a new subject with the current timestamp', () => {
    const { subjects } = saveSubjectName('piano', 'Piano');

    expect(subjects[2]).toEqual({
      id: 'piano',
      name: 'Piano',
      colorKey: 'mint',
      createdAt: '2027-01-12T15:24:00.000Z',
    });
  });

  it.each(['Math', 'MATH', ' math '])('reports DUPLICATE_SUBJECT for a second subject named %j', (name) => {
    const { issues } = catchValidationError(() => saveSubjectName('other', name));

    expect(issues).toEqual([{ code: 'DUPLICATE_SUBJECT', field: 'name', params: { name: 'Math' } }]);
  });

  it('changes the case of its own name and keeps createdAt', () => {
    const { subjects } = saveSubjectName('math', 'MATH');

    expect(subjects[0]).toMatchObject({ name: 'MATH', createdAt: '2027-01-01T00:00:00.000Z' });
  });
});

describe('deleteSubject', () => {
  it('removes the subject and only its three blocks', () => {
    const blocks = ['math', 'math', 'art', 'math'].map((subjectId, index) =>
      createBlockFixture({ id: `block-${index}`, weekday: index + 1, subjectId }),
    );

    const appData = deleteSubject(createAppDataFixture({ blocks }), 'math');

    expect(appData).toMatchObject({ subjects: [{ id: 'art' }], blocks: [{ id: 'block-2' }] });
  });

  it.each([
    ['math', null],
    ['art', 'math'],
  ])('deleting %s turns a lastSubjectId of math into %p', (subjectId, expectedId) => {
    const appData = createAppDataFixture({ settings: createSettingsFixture({ lastSubjectId: 'math' }) });

    expect(deleteSubject(appData, subjectId).settings.lastSubjectId).toBe(expectedId);
  });
});
