import { getClientNetwork } from './client-network';

test.each([
  ['203.0.113.9', '203.0.113.9'],
  ['::ffff:203.0.113.9', '203.0.113.9'],
  ['2001:db8:0:1::7', '2001:db8:0:1::/64'],
  ['2001:DB8::1:aaaa:bbbb:cccc:dddd', '2001:db8:0:1::/64'],
  ['unknown', 'unknown'],
])('%s is counted as %s', (clientIp, expected) => {
  expect(getClientNetwork(clientIp)).toBe(expected);
});
