import { expect, test } from 'vitest';
import { getClientNetwork } from './client-network';

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
  ['192.0.2.1', '::ffff:192.0.2.1'],
])('%s and %s are one network', (firstAddress, secondAddress) => {
  expect(getClientNetwork(firstAddress)).toBe(getClientNetwork(secondAddress));
});

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
  ['unknown', ''],
])('"%s" and "%s" are different networks', (firstAddress, secondAddress) => {
  expect(getClientNetwork(firstAddress)).not.toBe(getClientNetwork(secondAddress));
});
