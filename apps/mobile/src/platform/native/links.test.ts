import { Linking } from 'react-native';

import { links } from './links';

const LINK = 'smultron://places/ales-stenar';

beforeEach(() => jest.clearAllMocks());

describe('links', () => {
  it('returns the link that started the app', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(LINK);

    expect(await links.getInitialUrl()).toBe(LINK);
  });

  it('passes on a link that arrives while the app runs', () => {
    const listener = jest.fn();
    links.subscribe(listener);

    Linking.addEventListener.mock.lastCall[1]({ url: LINK });

    expect(listener).toHaveBeenCalledWith(LINK);
  });

  it('removes its listener on unsubscribe', () => {
    const remove = jest.fn();
    Linking.addEventListener.mockReturnValueOnce({ remove });

    links.subscribe(jest.fn())();

    expect(remove).toHaveBeenCalled();
  });

  it('rejects when no app handles a URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

    await expect(links.openUrl('mailto:hello@smultron.example')).rejects.toThrow('No Activity');
  });
});
