import {domainToASCII} from 'node:url';
import {encodeHost, parseWebUrl} from './webUrl';

test.each([
  'KÄSE.example',
  'ka\u0308se.example',
  'ｅｘａｍｐｌｅ。test',
  'ba\u00adnk\u200b.example',
  'аррӏе.example',
  'straße.example',
  'example.ΟΔΟΣ',
])('encodeHost(%j) agrees with IDNA', host => {
  expect(encodeHost(host)).toBe(domainToASCII(host));
});

test('parseWebUrl reports the host after the userinfo', () => {
  expect(parseWebUrl('HTTPS://bank.example@Käse.example:443/a/../b')).toEqual({
    href: 'https://bank.example@xn--kse-qla.example/b',
    hostname: 'xn--kse-qla.example',
    pathname: '/b',
  });
});

test.each([
  'file:///a',
  'https://',
  'https://a b/',
  'example.com',
  `https://${'a'.repeat(300)}.example/`,
])('parseWebUrl rejects invalid value %#', value => {
  expect(parseWebUrl(value)).toBeNull();
});
