import { CONTRACT_TARGETS, signUp } from './contractTargets';

describe.each(CONTRACT_TARGETS)('towns on the $name', (target) => {
  let api;

  beforeAll(async () => {
    ({ api } = await signUp(target));
  });

  const searchTowns = (q: string) => api.GET('/towns', { params: { query: { q } } });

  it('returns a town with its position and county', async () => {
    const { data } = await searchTowns('Visby');

    expect(data[0]).toEqual({
      name: 'Visby',
      lat: expect.closeTo(57.63, 1),
      lon: expect.closeTo(18.29, 1),
      county: 'Gotland',
    });
  });

  it.each([
    ['Vaexjoe', 'Växjö'],
    ['vaxj', 'Växjö'],
    ['Gothenburg', 'Göteborg'],
  ])('puts the match for %s first', async (query, expectedName) => {
    expect((await searchTowns(query)).data[0].name).toBe(expectedName);
  });

  it('returns an empty list when nothing matches', async () => {
    expect((await searchTowns('qqqq')).data).toEqual([]);
  });

  it.each([0, 101])('rejects a query of %i characters', async (length) => {
    expect((await searchTowns('a'.repeat(length))).error.code).toBe('invalid_request');
  });

  it('requires a session', async () => {
    const { response } = await target
      .createClient()
      .GET('/towns', { params: { query: { q: 'Visby' } } });

    expect(response.status).toBe(401);
  });
});
