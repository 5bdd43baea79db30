import { readdirSync, readFileSync } from 'node:fs';
import '@testing-library/react-native/dont-cleanup-after-each';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { getMockContext as mockGetRouteContext } from 'expo-router/testing-library';
import { deleteApp } from 'firebase/app';
import { signIn, signOut } from '@/hooks/useSession';
import { queryClient } from '@/lib/queryClient';
import { services } from '@/lib/services';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@/routes', () => ({
  routeContext: mockGetRouteContext('app'),
}));
// Snapshot listeners need XMLHttpRequest, which this environment lacks. The initial reads use fetch.
jest.mock('@/hooks/useLiveUpdates');

const { cases, hostUri } = JSON.parse(readFileSync('local-data/test/routeCases.json', 'utf8'));
const TIMEOUT = { timeout: 60_000 };
const WEB_VIEW_ROUTES = ['/apply', '/sign'];

/** Route patterns such as `/leases/[id]/edit`, static ones first, in the router's order of precedence. */
const ROUTES = readdirSync('app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replace(/\(\w+\)\//g, '').replace(/\/?index\.tsx$|\.tsx$/, '')}`)
  .sort((a, b) => a.split('[').length - b.split('[').length);

function matchRoute(url) {
  const pathname = url.replace(/[?#].*/, '');
  return (
    ROUTES.find((route) => RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(pathname)) ?? '/+not-found'
  );
}

function findCase(route) {
  const candidates = cases.filter(({ url }) => matchRoute(url) === route);
  return candidates.find(({ expectedText }) => expectedText) ?? candidates[0];
}

const ROUTE_CASES = ROUTES.filter(findCase)
  .map((route) => ({ route, ...findCase(route) }))
  .sort((a, b) => a.login.localeCompare(b.login));

const consoleError = jest.spyOn(console, 'error');
let currentLogin = 'visitor';

async function openRoute({ login, customToken, url }) {
  if (login !== currentLogin) {
    await act(signOut);
    await act(async () => router.replace('/sign-in'));
    if (customToken) await act(() => signIn(customToken));
    currentLogin = login;
    await waitUntilLoaded();
  }
  await act(async () => router.replace(url));
}

const waitUntilLoaded = () =>
  waitFor(() => {
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
  }, TIMEOUT);

beforeAll(async () => {
  Object.assign(Constants.expoConfig, { hostUri, scheme: 'leasemoor' });
  await import('@/dev/appEntry');
  await import('@/features/workspace');
  const [[App]] = registerRootComponent.mock.calls;
  render(<App />);
  await waitUntilLoaded();
}, 600_000);

beforeEach(() => consoleError.mockClear());

afterAll(async () => {
  screen.unmount();
  queryClient.clear();
  await deleteApp(services().firebase.app);
});

test('every route has a case in test/screens', () => {
  expect(ROUTES.filter((route) => !findCase(route))).toEqual([]);
});

test.each(ROUTE_CASES.filter(({ route }) => ![...WEB_VIEW_ROUTES, '/return'].includes(route)))(
  '$route renders its data without errors',
  async (routeCase) => {
    await openRoute(routeCase);
    await waitUntilLoaded();

    if (routeCase.expectedText) {
      const { text, pattern } = routeCase.expectedText;
      await screen.findAllByText(pattern ? RegExp(pattern) : text, { exact: false }, { timeout: 15_000 });
    }
    expect(consoleError).not.toHaveBeenCalled();
  },
);

test.each(WEB_VIEW_ROUTES)('%s opens its link, with the token, in a web view', async (route) => {
  await openRoute({ login: 'visitor', url: `${route}#token` });
  expect(screen.UNSAFE_getByType('WebView').props.source.uri).toBe(`http://${hostUri}${route}#token`);
});

test('/return redirects to the screen named by its `to` parameter', async () => {
  const payoutCase = findCase('/payouts/[lessorId]');
  await openRoute({ ...payoutCase, url: `/return?to=${encodeURIComponent(payoutCase.url)}` });
  expect(await screen.findByRole('heading', { name: 'Payouts' }, TIMEOUT)).toBeTruthy();
});
