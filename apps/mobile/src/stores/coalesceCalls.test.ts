import { coalesceCalls } from './coalesceCalls';

describe('coalesceCalls', () => {
  it('serves all calls made during a run with one further run', async () => {
    const task = jest.fn(async () => undefined);
    const runTask = coalesceCalls(task);

    await Promise.all([runTask(), runTask(), runTask(), runTask()]);

    expect(task).toHaveBeenCalledTimes(2);
  });

  it('starts the further run after a failed one', async () => {
    const task = jest.fn().mockRejectedValueOnce(new Error('Failed')).mockResolvedValue(undefined);
    const runTask = coalesceCalls(task);

    const results = await Promise.allSettled([runTask(), runTask()]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });
});
