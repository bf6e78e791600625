import fc from 'fast-check';
import {codeFormatSchema, normalizeGtin} from '../common';
import {createActionUrl} from './actionUrl';
import payloads from './fixtures/payloads.json';
import {MAX_SCAN_LENGTH, parseScanContent} from './parseScanContent';
import {scanContentTypeSchema} from './scanContent';

const GTIN = '09527318004175';
const createVcard = (...lines) =>
  ['BEGIN:VCARD', ...lines, 'END:VCARD'].join('\r\n');

test.each(payloads)('fixture $id', ({rawValue, format, expected}) => {
  expect(parseScanContent(rawValue, format)).toMatchObject(expected);
});

test.each([
  ['\ufeff url: HTTP://Example.com ', {url: 'http://example.com/'}],
  ['WWW.Example.com:8080/a', {url: 'https://www.example.com:8080/a'}],
  ['www.example.com?to=a@b.example', {host: 'www.example.com'}],
  ['https://one.example/a@two.example', {host: 'one.example'}],
  ['http://3221226028/', {host: '192.0.2.44'}],
  ['http://[2001:DB8::1]:81/', {host: '[2001:db8::1]'}],
  ['mebkm:url:www.example.com/a b', {url: 'https://www.example.com/a%20b'}],
  ['https://example.com/01/09527318004176', {contentType: 'url'}],
  [`https://example.com/?path=/01/${GTIN}`, {contentType: 'url'}],
  [`https://example.com/101/${GTIN}`, {contentType: 'url'}],
  [`URL:https://example.com/01/01/${GTIN}/`, {gtin: GTIN}],
  ['http://example.com/01/96385074', {gtin: '00000096385074'}],
  [
    'MECARD:N:Fig\\, Inc.;TEL:;tel:1;NOTE: 5%20 ;',
    {name: 'Fig, Inc.', phones: ['1'], note: ' 5%20 '},
  ],
  ['MECARD:N:Reed,;;', {name: 'Reed'}],
  [
    'BIZCARD:F:3;X:Reed;M:2;B:1;T:Buyer',
    {
      name: 'Reed',
      phones: ['3', '2', '1'],
      phoneTypes: ['work fax', 'mobile', 'work'],
      jobTitle: 'Buyer',
    },
  ],
  [
    createVcard('FN:', 'N:Reed;Ana', 'TITLE:Buyer'),
    {name: 'Ana Reed', jobTitle: 'Buyer'},
  ],
  [
    createVcard('ORG:Fig;;Deli', 'TEL:TEL:1', 'TEL:tel:'),
    {organization: 'Fig, Deli', phones: ['1']},
  ],
  [
    createVcard('NOTE:a\\Nb\\:', '\tc=41=', 'TEL:1'),
    {note: 'a\nb\\:c=41=', phones: ['1']},
  ],
  [
    createVcard(
      'NOTE;encoding=',
      ' quoted-printable:a=0D=0Ab=',
      ' c=',
      'TEL:=ZZ%41',
    ),
    {note: 'a\nb cTEL:=ZZ%41', phones: []},
  ],
  [
    createVcard('ORG;QUOTED-PRINTABLE:A=3BB;=f0=9f=8d=8b'),
    {organization: 'A;B, 🍋'},
  ],
  [createVcard('AGENT:', createVcard('FN:Agent'), 'FN:Ana'), {name: 'Ana'}],
  ['tel:*67 555%23', {number: '*67 555#'}],
  ['tel:%2B13125550142', {number: '+13125550142'}],
  [
    'https://news.example/2026/01/12345670',
    {
      gtin: '00000012345670',
      link: {
        url: 'https://news.example/2026/01/12345670',
        host: 'news.example',
      },
    },
  ],
  [
    'MECARD:N:Reed;ADR:,,12 Main St,Chicago;ADR:,,;ADR:1 Elm,Gary;BDAY:19800229;;',
    {
      addresses: ['12 Main St, Chicago', '1 Elm,Gary'],
      birthday: {year: 1980, month: 2, day: 29},
    },
  ],
  [
    createVcard(
      'TEL;type=WORK;type=VOICE:1',
      'TEL;CELL:2',
      'TEL;HOME:',
      'TEL;TYPE="fax,home":3',
      'TEL:4',
      'BDAY:--02-29',
    ),
    {
      phoneTypes: ['work', 'mobile', 'home fax', null],
      birthday: {month: 2, day: 29},
    },
  ],
  [createVcard('FN:Ana', 'BDAY:1981-02-29'), {birthday: undefined}],
  [
    `${createVcard('FN:Ana')}\n${createVcard('FN:Sam')}`,
    {name: 'Ana', otherEntries: [{name: 'Sam'}]},
  ],
  [
    'mailto:a@x.test?bcc=d@x.test&to=b@x.test,,c@x.test',
    {to: ['a@x.test', 'b@x.test', 'c@x.test'], cc: [], bcc: ['d@x.test']},
  ],
  ['mailto:r&d@x.test?body=a+b=c?#d', {to: ['r&d@x.test'], body: 'a+b=c?#d'}],
  [
    'mailto:a%40x.test?body=5%%20%FF%C3%A9%C3%20%C0%80',
    {to: ['a@x.test'], body: '5% %FFé%C3 %C0%80'},
  ],
  [
    'matmsg:to:a@x.test,b@x.test;body:a\r\nb%20',
    {to: ['a@x.test', 'b@x.test'], body: 'a\nb%20'},
  ],
  ["www.o'neil+1@mail.example.com", {contentType: 'email'}],
  ['SMS:%2B1555?&BODY=a+b%0D%0A', {numbers: ['+1555'], body: 'a+b\n'}],
  ['sms:1&body=Ready? 4:45', {numbers: ['1'], body: 'Ready? 4:45'}],
  ['sms:?body=Hi', {numbers: [], body: 'Hi'}],
  ['sms:1:Hi', {numbers: ['1'], body: 'Hi'}],
  ['SMSTO:1', {numbers: ['1']}],
  ['SMSTO:1::%20', {body: ':%20'}],
  ['WIFI:s:A;t:wpa;h:TRUE', {security: 'wpa', hidden: true}],
  ['WIFI:S:A;T:;H:1', {security: 'nopass', hidden: false}],
  [`(10)A1(01)${GTIN}(17)270101`, {gtin: GTIN}],
  [`]d210A1\u001d01${GTIN}`, {gtin: GTIN}],
  [`]e0310200018501${GTIN}`, {gtin: GTIN}],
  [`]Q30039527310195270044211270101\u001d01${GTIN}`, {gtin: GTIN}],
])('parses %j', (rawValue, expected) => {
  expect(parseScanContent(rawValue, 'qr')).toMatchObject(expected);
});

test.each([
  ...[
    '',
    'www.',
    'example.com',
    'ftp://example.com',
    'constructor:a',
    'https://example.com/faq has the answers',
    'https://a.example\nhttps://b.example',
    // eslint-disable-next-line no-script-url
    'javascript:a@example.com',
    'MEBKM:URL:javascript\\:void(0);;',
    'a@x.test,b@x.test',
    'name@1.2.3',
    'tel:',
    'mailto:',
    'sms:',
    'SMSTO:',
    'MECARD:;;',
    'WIFI:T:WPA;S:;P:a;;',
    createVcard('VERSION:3.0'),
    '9527318405620',
    GTIN,
    `10A01${GTIN}`,
    `02${GTIN}`,
    `(02)${GTIN}`,
    `(01)${GTIN}0`,
    '(01)09527318004176',
    `01${GTIN} is the code`,
  ].map(rawValue => [rawValue, 'qr']),
  ['614141735082', 'itf'],
  ['9527318405620', 'databar'],
  [GTIN, 'code128'],
  ['96385074', 'upc_e'],
])('%j in %s is text', (rawValue, format) => {
  expect(parseScanContent(rawValue, format)).toEqual({
    contentType: 'text',
    text: rawValue,
  });
});

test('a value is parsed up to MAX_SCAN_LENGTH and is text beyond it', () => {
  const url = 'https://example.com/'.padEnd(MAX_SCAN_LENGTH, 'a');
  expect(parseScanContent(url, 'qr').contentType).toBe('url');
  expect(parseScanContent(`${url}a`, 'qr').contentType).toBe('text');
});

test('arbitrary and mutated values give well-formed content and never throw', () => {
  const insertion = fc.oneof(
    fc.string({unit: 'binary', maxLength: 3}),
    fc.constantFrom(...'\\;:,=%"\n\u001d\ud800', '99999999', '\r\n ', '=\n'),
  );
  const mutatedPayload = fc
    .tuple(
      fc.constantFrom(...payloads),
      fc.array(fc.tuple(fc.nat(), fc.nat(4), insertion), {maxLength: 4}),
    )
    .map(([{rawValue}, edits]) =>
      edits.reduce((value, [offset, deleteCount, text]) => {
        const index = offset % (value.length + 1);
        return value.slice(0, index) + text + value.slice(index + deleteCount);
      }, rawValue),
    );
  const isWellFormed = (content, rawValue) => {
    switch (content.contentType) {
      case 'text':
        return content.text === rawValue;
      case 'url':
        return (
          /^https?:\/\//.test(content.url) && content.url.includes(content.host)
        );
      case 'product':
        return normalizeGtin(content.gtin) === content.gtin;
      case 'event':
        return !Number.isNaN(
          Date.parse(content.start) + Date.parse(content.end),
        );
      case 'phone':
      case 'email':
      case 'sms':
        return /^(tel|mailto|sms):[\w%.~!*'()+,;=@?&-]*$/.test(
          createActionUrl(content),
        );
      default:
        return scanContentTypeSchema.safeParse(content.contentType).success;
    }
  };
  fc.assert(
    fc.property(
      fc.oneof(
        {arbitrary: mutatedPayload, weight: 9},
        fc.string({unit: 'binary'}),
      ),
      fc.constantFrom(...codeFormatSchema.options),
      (rawValue, format) =>
        isWellFormed(parseScanContent(rawValue, format), rawValue),
    ),
    {seed: 1, numRuns: 10_000},
  );
});
