import {createActionUrl} from './actionUrl';
import {parseScanContent} from './parseScanContent';

test.each([
  ['TEL:+1 (415) 555-0131,,48#', 'tel:+1(415)555-0131,,48%23'],
  ['tel://555%230;ext=2', 'tel:555%230;ext=2'],
  [
    'mailto:a+b@x.test?attach=/etc/hosts&cc=c@x.test&bcc=d@x.test',
    'mailto:a%2Bb@x.test?cc=c@x.test&bcc=d@x.test',
  ],
  [
    'mailto:?subject=a%0D%0ABcc:b&body=1+1%0A2',
    'mailto:?subject=a%20Bcc%3Ab&body=1%2B1%0D%0A2',
  ],
  ['MATMSG:TO:a@x.test?bcc=b@x.test;;', 'mailto:a@x.test%3Fbcc%3Db@x.test'],
  ['tel:%2B1555%2523', 'tel:+1555%2523'],
  ['sms:+13125550142;?&body=JOIN', 'sms:+13125550142?body=JOIN'],
  ['sms:+13125550142;body=JOIN', 'sms:+13125550142?body=JOIN'],
  ['smsto:55555?body=JOIN', 'sms:55555?body=JOIN'],
  [
    'SMSTO:+13125550142,+13125550143:Hi',
    'sms:+13125550142,+13125550143?body=Hi',
  ],
  ['sms://1;2/?body=a;body=b', 'sms:1,2?body=a%3Bbody%3Db'],
  ['sms:7042;phone-context=+1312?body=Hi', 'sms:7042?body=Hi'],
  ['sms://open?addresses=1,2&body=Hi', 'sms:1,2?body=Hi'],
  ['sms:+1555,+1556', 'sms:+1555,+1556'],
  [
    'SMSTO:1#a:5% & 🍋\ud800',
    'sms:1%23a?body=5%25%20%26%20%F0%9F%8D%8B%EF%BF%BD',
  ],
])('the action URL of %j is %s', (rawValue, expectedUrl) => {
  expect(createActionUrl(parseScanContent(rawValue, 'qr'))).toBe(expectedUrl);
});
