import { act, screen, waitFor } from '@testing-library/react-native';

import {
  launchApp,
  openTab,
  pressButton,
  restartApp,
  setOnline,
  settleApp,
} from '../../support/renderApp';
import { OTHER_TRAVELLER, TRAVELLER } from '../../support/testPhone';
import { addReview, launchPlace, preparePhone } from './placeFixtures';

async function launchWithReviewByBo(text = 'Too windy') {
  const phone = await preparePhone();
  await addReview(phone, OTHER_TRAVELLER.email, 2, text);

  return launchApp(phone);
}

async function blockBo() {
  await pressButton('Options for the review by Bo');
  await pressButton(/Block author/);
}

it('lists the own review first', async () => {
  const phone = await preparePhone();
  await addReview(phone, TRAVELLER.email, 5, 'Older visit');
  await addReview(phone, OTHER_TRAVELLER.email, 2, 'Newer visit');

  await launchApp(phone);

  const texts = screen.getAllByText(/er visit$/).map((text) => text.props.children);
  expect(texts).toEqual(['Older visit', 'Newer visit']);
});

it('describes the distribution to a screen reader', async () => {
  await launchWithReviewByBo();

  expect(screen.getByLabelText('2 stars: 1 review')).toBeOnTheScreen();
});

it('expands a long review on request', async () => {
  const text = 'A long review. '.repeat(30).trim();
  await launchWithReviewByBo(text);
  expect(screen.getByText(text)).toHaveProp('numberOfLines', 5);

  await pressButton('Read more');

  expect(screen.getByText(text)).not.toHaveProp('numberOfLines');
});

it('shows a review that another user posts', async () => {
  const phone = await launchPlace();

  await addReview(phone, OTHER_TRAVELLER.email, 5, 'Just arrived');

  expect(await screen.findByText('Just arrived')).toBeOnTheScreen();
});

it('appends the next page at the end of the list', async () => {
  const phone = await preparePhone();
  for (let index = 0; index < 25; index += 1) {
    await addReview(phone, `author-${index}@example.com`, 4, `Visit ${index}`);
  }
  await launchApp(phone);
  await pressButton('Show all reviews');
  const getListProps = () => screen.UNSAFE_getByProps({ onEndReachedThreshold: 1 }).props;

  await act(async () => getListProps().onEndReached?.());

  await waitFor(() => expect(getListProps().data).toHaveLength(25));
});

it('tells the author that editors have hidden the review', async () => {
  const phone = await preparePhone();
  await addReview(phone, TRAVELLER.email, 1, 'Against the rules');
  jest.spyOn(phone.platform.network, 'fetch').mockImplementation(async (request) => {
    const response = await phone.server.fetch(request);
    const body = await response.text();
    return new Response(body.replaceAll('"isHidden":false', '"isHidden":true') || null, response);
  });

  await launchApp(phone);

  expect(screen.getByText(/Our editors have hidden this review/)).toBeOnTheScreen();
});

it('keeps loaded reviews while offline', async () => {
  const phone = await launchWithReviewByBo();

  await setOnline(phone, false);
  await act(async () => phone.device.setForeground(false));
  await act(async () => phone.device.setForeground(true));
  await settleApp();

  expect(screen.getByText('Too windy')).toBeOnTheScreen();
});

it('loads the reviews on retry after a failure', async () => {
  const phone = await launchWithReviewByBo();
  phone.server.switches.errorStatus = 503;
  await restartApp(phone);
  phone.server.switches.errorStatus = null;

  await pressButton('Try again');

  expect(await screen.findByText('Too windy')).toBeOnTheScreen();
});

it('reports a review with the chosen reason', async () => {
  const { server } = await launchWithReviewByBo();

  await pressButton('Options for the review by Bo');
  await pressButton(/Report review/);
  await pressButton('Spam or advertising');

  expect(server.requests.find(({ path }) => path.endsWith('/reports'))?.body).toBe(
    '{"reason":"spam"}',
  );
  expect(screen.getByText('Thanks. Our editors will take a look.')).toBeOnTheScreen();
});

it('hides a blocked author’s review until the block is undone', async () => {
  await launchWithReviewByBo();
  await blockBo();
  expect(screen.queryByText('Too windy')).toBeNull();

  await pressButton('Undo');

  expect(await screen.findByText('Too windy')).toBeOnTheScreen();
});

it('unblocks an author in Settings', async () => {
  await launchWithReviewByBo();
  await blockBo();
  await pressButton('Back');
  await openTab('Settings');
  await pressButton(/Blocked authors/);

  await pressButton('Unblock Bo');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
