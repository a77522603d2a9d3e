import { createTaskQueue } from './taskQueue';

describe('createTaskQueue', () => {
  it('starts a task after the previous one has finished', async () => {
    const enqueueTask = createTaskQueue();
    const finishedTasks: string[] = [];

    await Promise.all([
      enqueueTask(async () => {
        await new Promise((resolve) => setTimeout(resolve, 10));
        finishedTasks.push('first');
      }),
      enqueueTask(async () => void finishedTasks.push('second')),
    ]);

    expect(finishedTasks).toEqual(['first', 'second']);
  });

  it('rejects only the call whose task failed', async () => {
    const enqueueTask = createTaskQueue();

    const results = await Promise.allSettled([
      enqueueTask(() => Promise.reject(new Error('The task failed.'))),
      enqueueTask(() => Promise.resolve()),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });
});
