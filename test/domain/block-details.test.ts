import { getBlockDetails, listChildrenOfBlocks } from '@/domain/block-details';
import { createAppDataFixture, createBlockFixture, createChildFixture } from '@dev/fixtures/builders';

describe('getBlockDetails', () => {
  it('resolves childId and subjectId to their records', () => {
    const block = createBlockFixture({ childId: 'leo', subjectId: 'art' });

    const details = getBlockDetails(createAppDataFixture(), block);

    expect(details).toMatchObject({ block, child: { name: 'Leo' }, subject: { name: 'Art' } });
  });
});

describe('listChildrenOfBlocks', () => {
  it('lists each child that has a block once, in the order of children', () => {
    const children = ['mia', 'leo', 'jun'].map((id) => createChildFixture({ id }));
    const blocks = ['jun', 'mia', 'jun'].map((childId) => createBlockFixture({ childId }));

    expect(listChildrenOfBlocks(children, blocks)).toMatchObject([{ id: 'mia' }, { id: 'jun' }]);
  });
});
