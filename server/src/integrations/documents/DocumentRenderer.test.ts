import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {deflateSync} from 'node:zlib';
import {MAX_DOCUMENT_BYTES} from '@cartpenny/domain';
import {PDFDocument, PDFHexString, PDFName, rgb} from 'pdf-lib';
import {DocumentRenderer} from './DocumentRenderer';

const MEMORY_MEGABYTES = 128;
const renderer = new DocumentRenderer({memoryMegabytes: MEMORY_MEGABYTES});

afterAll(() => renderer.close());

async function createPdf(edit: (document: PDFDocument) => unknown) {
  const document = await PDFDocument.create();
  edit(document);
  return Buffer.from(await document.save({useObjectStreams: false}));
}

function createEmail(body: string, attachmentType: string, attachment: Buffer) {
  return Buffer.from(
    `Content-Type: multipart/mixed; boundary=part\n\n--part\nContent-Type: text/plain\n\n${body}\n--part\nContent-Type: ${attachmentType}\nContent-Transfer-Encoding: base64\n\n${attachment.toString('base64')}\n--part--\n`,
  );
}

async function readTexts(content: Buffer | string) {
  const {pages} = await renderer.renderDocument(Buffer.from(content));
  return pages.flatMap(page =>
    page.boxes.map(box => (box.struckRange ? `~${box.text}` : box.text)),
  );
}

test('shows only the visible text of HTML, and its struck prices as struck', async () => {
  expect(
    await readTexts(`<html><style>
      .narrow, #promo p {display: none} .was {text-decoration: line-through}
      @media (max-width: 500px) {td {display: none}}
    </style><nav>Menu</nav><p class="narrow">A</p><div id="promo"><p>B</p></div><p hidden>C</p>
    <p style="color:; font-size: 0">D</p>
    <table><tr><td>Mac &amp; <b>Cheese</b><td class="was">$12.99<td>$10.99</table></html>`),
  ).toEqual(['Mac & Cheese', '~$12.99', '$10.99']);
});

test("leaves out a PDF's invisible text", async () => {
  const pdf = await createPdf(document => {
    const page = document.addPage();
    page.drawText('Milk', {x: 50, y: 700});
    page.drawText('Caviar', {x: 50, y: 600, color: rgb(1, 1, 1)});
    page.drawText('Truffles', {x: 5000, y: 700});
    page.drawText('Saffron', {x: -500, y: 700});
  });

  expect(await readTexts(pdf)).toEqual(['Milk']);
});

test('shows a receipt in a dialog without the other purchases behind it', async () => {
  const lines = ['MILK 3.49', 'SUBTOTAL 3.49', 'TAX 0.00', 'TOTAL 3.49'];

  expect(
    await readTexts(
      `<p>Total $412.34</p><div role="dialog">${lines.join('<br>')}</div>`,
    ),
  ).toEqual(lines);
});

test('runs no script and requests no address', async () => {
  const handleConnection = jest.fn(socket => socket.destroy());
  const server = createServer(handleConnection).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;

  const texts = await readTexts(
    `<html><link rel="stylesheet" href="${url}"><style>@import "${url}";</style><img src="${url}"><iframe src="${url}"></iframe>
    <script>document.write('Caviar'); fetch('${url}')</script><p>Milk</p></html>`,
  ).finally(() => server.close());

  expect(texts).toEqual(['Milk']);
  expect(handleConnection).not.toHaveBeenCalled();
});

test('cuts a long document between its lines', async () => {
  const lines = Array.from({length: 200}, (_, index) => `Item ${index}`);

  const {pages} = await renderer.renderDocument(Buffer.from(lines.join('\n')));

  expect(pages).toHaveLength(3);
  expect(pages.flatMap(page => page.boxes.map(box => box.text))).toEqual(lines);
});

test("renders a forwarded message's PDF, but not one that accompanies a receipt", async () => {
  const pdf = await createPdf(document =>
    document.addPage().drawText('Total $3.49', {x: 50, y: 700}),
  );
  const original = createEmail('Attached.', 'application/octet-stream', pdf);
  const receiptLines = ['Milk $1.00', 'Eggs $2.00', 'Total $3.00'];

  expect(
    await readTexts(createEmail('See below.', 'message/rfc822', original)),
  ).toEqual(['Total $3.49']);
  expect(
    await readTexts(
      createEmail(receiptLines.join('\n'), 'application/pdf', pdf),
    ),
  ).toEqual(receiptLines);
});

test.each<[string, string, () => Promise<Buffer> | Buffer | string]>([
  ['an archive', 'unsupported', () => 'PK\x03\x04\0\0'],
  ['an empty file', 'unsupported', () => ''],
  [
    'a file over the size limit',
    'too_large',
    () => Buffer.alloc(MAX_DOCUMENT_BYTES + 1, 'a'),
  ],
  ['a truncated PDF', 'corrupt', () => '%PDF-1.7\n1 0 obj'],
  [
    'a PDF of 11 pages',
    'too_many_pages',
    () =>
      createPdf(document => Array.from({length: 11}, () => document.addPage())),
  ],
  [
    'a PDF with a password',
    'encrypted',
    () =>
      createPdf(({context}) => {
        const hash = PDFHexString.of('ab'.repeat(32));
        context.trailerInfo.Encrypt = context.obj({
          Filter: 'Standard',
          V: 1,
          R: 2,
          P: -4,
          O: hash,
          U: hash,
        });
      }),
  ],
  [
    'a PDF that inflates past the memory limit',
    'too_large',
    () =>
      createPdf(document => {
        const contents = deflateSync(
          Buffer.alloc(MEMORY_MEGABYTES * 2 ** 20, ' '),
          {level: 1},
        );
        const stream = document.context.stream(new Uint8Array(contents), {
          Filter: 'FlateDecode',
        });
        document
          .addPage()
          .node.set(PDFName.of('Contents'), document.context.register(stream));
      }),
  ],
])('rejects %s as %s', async (_, problem, createFile) => {
  await expect(readTexts(await createFile())).rejects.toMatchObject({problem});
});

test('renders the next document after one that fails', async () => {
  const results = await Promise.allSettled([
    readTexts('<div>'.repeat(20_000)),
    readTexts('Milk'),
  ]);

  expect(results).toMatchObject([
    {reason: {problem: 'too_large'}},
    {value: ['Milk']},
  ]);
});

test('stops a document at the timeout', async () => {
  const limitedRenderer = new DocumentRenderer({timeoutMs: 1});

  await expect(
    limitedRenderer
      .renderDocument(Buffer.from('Milk'))
      .finally(() => limitedRenderer.close()),
  ).rejects.toMatchObject({problem: 'too_large'});
});
