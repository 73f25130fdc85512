import { createTaskQueue } from '@/store/task-queue';

describe('createTaskQueue', () => {
  it('starts a task only after the previous one has settled', async () => {
    const enqueueTask = createTaskQueue();
    const events = [];
    const runTask = async (name) => {
      events.push(`start ${name}`);
      await Promise.resolve();
      events.push(`end ${name}`);
    };

    await Promise.all([enqueueTask(() => runTask('first')), enqueueTask(() => runTask('second'))]);

    expect(events).toEqual(['start first', 'end first', 'start second', 'end second']);
  });

  it('runs the task after a rejected one', async () => {
    const enqueueTask = createTaskQueue();

    const results = await Promise.allSettled([
      enqueueTask(() => Promise.reject(new Error())),
      enqueueTask(async () => 2),
    ]);

    expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled', value: 2 }]);
  });
});
