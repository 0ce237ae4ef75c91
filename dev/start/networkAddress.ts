import os from 'node:os';

const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|utun|tun)/;

/** Returns the IPv4 address at which a phone on the same network reaches this computer. */
export function findNetworkAddress(interfaces = os.networkInterfaces()): string {
  const networkInterface = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!networkInterface) {
    throw new Error(
      "This computer has no network address. Join the phone's network, or set EXPO_PUBLIC_API_URL in .env.",
    );
  }
  return networkInterface.address;
}
