import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  launchApp,
  pressButton,
  setOnline,
  settleApp,
  submitSignIn,
  typeText,
} from '../../support/renderApp';
import { TRAVELLER } from '../../support/testPhone';
import { addReview, launchPlace, preparePhone } from './placeFixtures';

const TEXT_LABEL = 'Your review (optional)';

async function fillNewReview(text = 'Fresh shrimp') {
  const phone = await launchPlace();
  await pressButton('Write review');
  fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));
  typeText(TEXT_LABEL, text);
  await settleApp();

  return phone;
}

async function openExistingReview() {
  const phone = await preparePhone();
  await addReview(phone, TRAVELLER.email, 2, 'Windy');
  await launchApp(phone);
  await pressButton('Edit your review');

  return phone;
}

it('shows a posted review and the new rating on the place', async () => {
  await fillNewReview();

  await pressButton('Post review');

  expect(await screen.findByText('Fresh shrimp')).toBeOnTheScreen();
  expect(await screen.findByLabelText('4.0 out of 5 stars')).toBeOnTheScreen();
});

it('requires a rating', async () => {
  await launchPlace();
  await pressButton('Write review');

  await pressButton('Post review');

  expect(screen.getByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
});

it('counts an emoji as one character', async () => {
  await fillNewReview('🍓'.repeat(1000));

  expect(screen.getByText('1,000 / 1,000')).toBeOnTheScreen();
});

it('sends no text above the limit', async () => {
  const { server } = await fillNewReview('a'.repeat(1001));

  await pressButton('Post review');

  expect(screen.getByText('Shorten your review to 1,000 characters.')).toBeOnTheScreen();
  expect(server.requests.filter(({ method }) => method === 'POST')).toEqual([]);
});

it('keeps the text and shows the server’s message after a refusal', async () => {
  const { server } = await fillNewReview();
  server.switches.errorStatus = 403;

  await pressButton('Post review');

  expect(screen.getByText('The fake server answered refused.')).toBeOnTheScreen();
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Fresh shrimp');
});

it('posts once when a lost response is retried', async () => {
  const { server } = await fillNewReview();
  server.switches.dropsResponses = true;
  await pressButton('Post review');
  server.switches.dropsResponses = false;

  await pressButton(/Post review|Save changes/);

  expect(await screen.findAllByText('Fresh shrimp')).toHaveLength(1);
});

it('disables posting while offline', async () => {
  const phone = await fillNewReview();

  await setOnline(phone, false);

  expect(screen.getByRole('button', { name: 'Post review' })).toBeDisabled();
});

it('keeps the text across an expired session', async () => {
  const { server } = await fillNewReview();
  act(() => server.state.revokeSessions());
  await screen.findByRole('button', { name: 'Sign in' }, { timeout: 15_000 });

  await submitSignIn(TRAVELLER);

  expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue('Fresh shrimp');
});

it('asks before it discards typed text', async () => {
  await fillNewReview();

  await pressButton('Back');
  await pressButton('Keep writing');

  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Fresh shrimp');
});

it('leaves after the user discards typed text', async () => {
  await fillNewReview();

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByLabelText(TEXT_LABEL)).toBeNull();
});

it('saves changes to an existing review', async () => {
  await openExistingReview();
  typeText(TEXT_LABEL, 'Calm today');

  await pressButton('Save changes');

  expect(await screen.findByText('Calm today')).toBeOnTheScreen();
});

it('keeps typed text when another device changes the review', async () => {
  const phone = await openExistingReview();
  typeText(TEXT_LABEL, 'Calm today');

  await addReview(phone, TRAVELLER.email, 5, 'From the tablet');

  expect(await screen.findByRole('radio', { name: '5 stars', checked: true })).toBeOnTheScreen();
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Calm today');
});

it('deletes a review after confirmation', async () => {
  await openExistingReview();

  await pressButton('Delete review');
  await pressButton('Delete');

  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
});
