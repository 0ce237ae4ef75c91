import { findNetworkAddress } from './networkAddress';

const loopback = [{ family: 'IPv4', address: '127.0.0.1', internal: true }];

it("returns the local network's address rather than a container bridge's", () => {
  const interfaces = {
    lo: loopback,
    docker0: [{ family: 'IPv4', address: '172.17.0.1', internal: false }],
    wlan0: [
      { family: 'IPv6', address: 'fe80::1', internal: false },
      { family: 'IPv4', address: '192.168.1.20', internal: false },
    ],
  };

  expect(findNetworkAddress(interfaces)).toBe('192.168.1.20');
});

it('names the setting to use when the computer has no network', () => {
  expect(() => findNetworkAddress({ lo: loopback })).toThrow('set EXPO_PUBLIC_API_URL in .env');
});
