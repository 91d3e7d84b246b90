import type { NetworkInterfaceInfo } from 'node:os';

/** Container bridges, virtual machines and VPN tunnels, which a phone cannot reach. */
const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vboxnet|virtualbox|tailscale|u?tun|tap|wg)/i;
const LINK_LOCAL_PREFIX = '169.254.';

type InterfaceAddress = Pick<NetworkInterfaceInfo, 'address' | 'family' | 'internal'>;

/** Returns this computer's IPv4 address on the local network, or null if it has none. */
export function findLanAddress(interfaces: NodeJS.Dict<InterfaceAddress[]>): string | null {
  const lanInterface = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(
      ({ address, family, internal }) =>
        family === 'IPv4' && !internal && !address.startsWith(LINK_LOCAL_PREFIX)
    );
  return lanInterface?.address ?? null;
}
