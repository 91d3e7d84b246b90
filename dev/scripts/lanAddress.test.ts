import { findLanAddress } from './lanAddress';

function buildAddress(address: string, internal = false) {
  return { address, internal, family: address.includes(':') ? 'IPv6' : 'IPv4' } as const;
}

describe('findLanAddress', () => {
  it('returns the IPv4 address of the network interface', () => {
    const interfaces = { en0: [buildAddress('fe80::1'), buildAddress('192.168.1.20')] };

    expect(findLanAddress(interfaces)).toBe('192.168.1.20');
  });

  it.each(['docker0', 'utun3', 'vEthernet (WSL)'])('skips the virtual interface %s', (name) => {
    const interfaces = { [name]: [buildAddress('172.17.0.1')], wlan0: [buildAddress('10.0.0.7')] };

    expect(findLanAddress(interfaces)).toBe('10.0.0.7');
  });

  it('returns null when only the loopback interface is up', () => {
    expect(findLanAddress({ lo: [buildAddress('127.0.0.1', true)] })).toBeNull();
  });
});
