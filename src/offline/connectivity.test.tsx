import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../test/render';

type Reachability = [isConnected: boolean | null, isInternetReachable: boolean | null];

const BANNER_TEXT = 'Offline – showing saved data';

async function reportStates(states: Reachability[]) {
  await renderWithProviders(null);
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  for (const [isConnected, isInternetReachable] of states) {
    act(() => listener({ isConnected, isInternetReachable }));
  }
}

it.each<[string, Reachability[]]>([
  ['reachability is unknown', [[true, null]]],
  ['the connection is unknown', [[null, null]]],
  [
    'the signal returns',
    [
      [false, false],
      [true, null],
    ],
  ],
])('shows no banner when %s', async (_description, states) => {
  await reportStates(states);

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

it.each<[string, Reachability[]]>([
  ['there is no signal', [[false, false]]],
  ['the API is unreachable despite a signal', [[true, false]]],
  [
    'an unreachable API is being checked again',
    [
      [true, false],
      [true, null],
    ],
  ],
  [
    'Android validates a network on which the API is still unreachable',
    [
      [true, false],
      [true, true],
    ],
  ],
])('shows the banner when %s', async (_description, states) => {
  await reportStates(states);

  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

it('hides the banner when a check of the API passes, even without a NetInfo event', async () => {
  await reportStates([[true, false]]);
  const [{ reachabilityTest }] = jest.mocked(NetInfo.configure).mock.lastCall;

  await act(() => reachabilityTest(new Response(null, { status: 200 })));

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

it('checks reachability against the API and no other host', async () => {
  await renderWithProviders(null);

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.muras.test/health',
      reachabilityMethod: 'GET',
      useNativeReachability: false,
    }),
  );
});
