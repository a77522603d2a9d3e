import { readResponse } from '../../apps/mobile/src/api/client';
import { CONTRACT_TARGETS, PLACE_IDS, signUp } from './contractTargets';

describe.each(CONTRACT_TARGETS)('the catalogue on the $name', (target) => {
  it('refuses a request without a session', async () => {
    await expect(readResponse(target.createClient().GET('/places'))).rejects.toMatchObject({
      status: 401,
      code: 'unauthorized',
    });
  });

  it('returns a full snapshot without a cursor', async () => {
    const { api } = await signUp(target);

    const { places, isFullSnapshot } = await readResponse(api.GET('/places'));

    expect(isFullSnapshot).toBe(true);
    expect(places.map(({ id }) => id)).toEqual(expect.arrayContaining([...PLACE_IDS]));
  });

  it('leaves out unchanged places after a cursor', async () => {
    const { api } = await signUp(target);
    const { syncedAt, places } = await readResponse(api.GET('/places'));

    const changes = await readResponse(
      api.GET('/places', { params: { query: { since: syncedAt } } }),
    );

    // Other suites change ratings on the real server at the same time.
    expect(changes.isFullSnapshot).toBe(false);
    expect(changes.places.length).toBeLessThan(places.length);
  });
});
