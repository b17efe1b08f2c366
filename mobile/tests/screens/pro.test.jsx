import { act, screen, waitFor } from '@testing-library/react-native';
import { buildUser, buildUuid } from '../support/builders.js';
import { buildErrorReply, dropConnection } from '../support/fakeServer.js';
import { pressButton, pressControl, renderApp } from '../support/renderApp.jsx';

const FREE_USER = buildUser({ isAnonymous: false, email: 'ada@example.com' });
const PRO_USER = { ...FREE_USER, isPro: true };
const AD = { id: buildUuid(5), title: 'Dice sale', text: '', url: 'https://shop.example/dice' };
const CHECKOUT_URL = 'https://shop.example/checkout';
const PAID_URL = 'quibble://paywall?checkout=paid';
const OFFER = {
  plans: [
    { id: 'yearly', price: 30, currency: 'EUR' },
    { id: 'monthly', price: 5, currency: 'EUR' },
  ],
  earlyAccessFeatures: ['teamSplit'],
};

function renderProApp({ routes, ...options } = {}) {
  return renderApp({
    url: '/paywall',
    user: FREE_USER,
    routes: {
      'GET /pro/offer': OFFER,
      'POST /pro/checkout': { url: CHECKOUT_URL },
      'GET /ads': { items: [AD] },
      ...routes,
    },
    ...options,
  });
}

describe('the Paywall', () => {
  test('leads with the benefit that opened it', async () => {
    await renderProApp({ url: '/paywall?benefit=voice' });

    expect(await screen.findByRole('heading', { name: 'Ask out loud' })).toBeOnTheScreen();
  });

  test('shows the server’s prices and the yearly saving', async () => {
    await renderProApp();

    const yearlyPlan = await screen.findByRole('radio', { checked: true });

    expect(yearlyPlan).toHaveTextContent(/€30.00€2.50 a monthSave 50%/);
  });

  test('tells a user who is out of questions when they return', async () => {
    await renderProApp({ user: buildUser({ questionsUsedThisWeek: 10 }) });

    expect(await screen.findByText(/They return on (Sunday|Monday)/)).toBeOnTheScreen();
  });

  test('says when Pro is not on sale', async () => {
    await renderProApp({ routes: { 'GET /pro/offer': { ...OFFER, plans: [] } } });

    expect(await screen.findByText('Pro isn’t on sale here.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
  });

  test('keeps a payment pending until the server grants Pro', async () => {
    const { server, services } = await renderProApp();
    services.links.openWebSession.mockResolvedValue(PAID_URL);
    await pressControl('radio', /Monthly/);
    await pressButton('Subscribe for €5.00 a month');
    await screen.findByText('Confirming your payment');

    server.routes['GET /me'] = PRO_USER;
    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(await screen.findByText('Welcome to Pro')).toBeOnTheScreen();
    expect(server.listRequests('POST /pro/checkout')[0].body).toEqual({ plan: 'monthly' });
  });

  test('reports a closed checkout page as cancelled', async () => {
    const { services } = await renderProApp();

    await pressButton(/Subscribe/);

    expect(await screen.findByText(/Checkout was cancelled/)).toBeOnTheScreen();
    expect(services.links.openWebSession).toHaveBeenCalledWith(CHECKOUT_URL, 'quibble://paywall');
  });

  test('gives the cause of a failed purchase', async () => {
    await renderProApp({ routes: { 'POST /pro/checkout': dropConnection } });

    await pressButton(/Subscribe/);

    expect(await screen.findByText(/didn’t go through. Quibble can’t reach/)).toBeOnTheScreen();
  });

  test('opens Sign In when a purchase needs an account', async () => {
    const routes = { 'POST /pro/checkout': buildErrorReply(403, 'signInRequired') };
    await renderProApp({ user: buildUser(), routes });

    await pressButton(/Subscribe/);

    expect(await screen.findByText('Pro goes where you go')).toBeOnTheScreen();
  });

  test.each([
    ['Welcome to Pro', PRO_USER],
    [/Nothing to restore/, FREE_USER],
  ])('says %s after a restore', async (expectedText, serverUser) => {
    const { server } = await renderProApp();
    await screen.findByText('Yearly');
    server.routes['GET /me'] = serverUser;

    await pressButton('Restore purchases');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe.each(['/discover', '/history'])('the banner on %s', (url) => {
  test('shows a free user a labelled ad that opens its page', async () => {
    const { services } = await renderProApp({ url });

    await pressControl('link', /Dice sale/);

    expect(screen.getByText('Ad')).toBeOnTheScreen();
    expect(services.links.openWebPage).toHaveBeenCalledWith(AD.url);
  });

  test('is absent for a Pro user', async () => {
    const { server } = await renderProApp({ url, user: PRO_USER });

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.queryByText('Ad')).toBeNull();
    expect(server.listRequests('GET /ads')).toEqual([]);
  });
});

describe('the entitlement', () => {
  test('is checked at launch', async () => {
    await renderProApp({ url: '/history', user: PRO_USER, routes: { 'GET /me': FREE_USER } });

    expect(await screen.findByText('Dice sale')).toBeOnTheScreen();
  });

  test('lasts without the server until it expires in the open app', async () => {
    const proExpiresAt = new Date(Date.now() + 600_000).toISOString();
    const { services } = await renderProApp({
      user: { ...PRO_USER, proExpiresAt, iconChoice: 'gold' },
      routes: { 'GET /me': dropConnection },
      services: { clock: { now: () => new Date() } },
    });
    await act(() => jest.advanceTimersByTimeAsync(Date.parse(proExpiresAt) - Date.now() - 1));
    expect(screen.getByText('It’s all unlocked')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(1));

    expect(screen.getByText('Settle every quibble')).toBeOnTheScreen();
    await waitFor(() => expect(services.appIcon.applyIcon).toHaveBeenLastCalledWith('default'));
  });

  test('keeps its icon when it was renewed while the app was closed', async () => {
    const renewedUser = { ...PRO_USER, iconChoice: 'gold' };
    const { services } = await renderProApp({
      user: { ...renewedUser, proExpiresAt: '2027-01-01T00:00:00Z' },
      routes: { 'GET /me': renewedUser },
    });

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(services.appIcon.applyIcon.mock.calls).toEqual([['gold']]);
  });
});

describe('an alternate app icon', () => {
  test('is applied for a Pro user', async () => {
    const routes = { 'PATCH /me': ({ body }) => ({ ...PRO_USER, ...body }) };
    const { services } = await renderProApp({ url: '/profile', user: PRO_USER, routes });

    await pressControl('radio', /Ember/);

    await waitFor(() => expect(services.appIcon.applyIcon).toHaveBeenLastCalledWith('ember'));
    expect(screen.getByRole('radio', { name: /Ember/ })).toBeChecked();
  });

  test('opens the Paywall for a free user', async () => {
    const { services } = await renderProApp({ url: '/profile' });

    await pressControl('radio', /Ember/);

    expect(await screen.findByText('Pick your colour')).toBeOnTheScreen();
    expect(services.appIcon.applyIcon).not.toHaveBeenCalledWith('ember');
  });
});

describe('early access', () => {
  test.each([
    [true, ['teamSplit'], true],
    [false, ['teamSplit'], false],
    [false, ['laterFeature'], true],
  ])('with isPro %s and the list %j offers teams: %s', async (isPro, features, expected) => {
    await renderProApp({
      url: '/first-player',
      user: { ...FREE_USER, isPro },
      routes: { 'GET /pro/offer': { ...OFFER, earlyAccessFeatures: features } },
    });

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.queryByText('2 teams') !== null).toBe(expected);
  });

  test.each([
    ['/first-player', PRO_USER],
    ['/paywall', FREE_USER],
  ])('leads from Settings to %s', async (expectedPath, user) => {
    const { getPathname } = await renderProApp({ url: '/settings', user });

    await pressButton(/Split into teams/);

    await waitFor(() => expect(getPathname()).toBe(expectedPath));
  });
});
