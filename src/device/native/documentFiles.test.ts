import {existsSync} from 'node:fs';
import {
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {waitUntil} from '../../../dev/testing/waitUntil';
import {Emitter} from '../../utils/emitter';
import {createIncomingDocumentService} from '../incomingDocuments';
import {createDocumentFiles} from './documentFiles';

let rootDirectory;
beforeAll(async () => {
  rootDirectory = await mkdtemp(`${tmpdir()}/cartpenny-inbox-`);
});
afterAll(() => rm(rootDirectory, {recursive: true}));

test("the inbox is delivered once and in order, and the app's own files stay", async () => {
  const documentDirectory = `${rootDirectory}/Documents`;
  const {takeInboxDocuments} = createDocumentFiles({
    CachesDirectoryPath: `${rootDirectory}/Caches`,
    DocumentDirectoryPath: documentDirectory,
    exists: async target => existsSync(target),
    mkdir: target => mkdir(target, {recursive: true}),
    unlink: target => rm(target, {recursive: true}),
    moveFile: rename,
    stat,
    readDir: async directory =>
      (await readdir(directory, {withFileTypes: true}))
        .reverse()
        .map(entry =>
          Object.create(entry, {path: {value: `${directory}/${entry.name}`}}),
        ),
  });
  const inboxPaths = [
    'Inbox/1/00/b.png',
    'Inbox/1/01/a.png',
    'Inbox/Order #5 100%.pdf',
  ];
  for (const relativePath of [...inboxPaths, 'private.pdf']) {
    const filePath = path.join(documentDirectory, relativePath);
    await mkdir(path.dirname(filePath), {recursive: true});
    await writeFile(filePath, relativePath);
  }
  const documents = [];
  const linkEvents = new Emitter();
  createIncomingDocumentService({
    subscribe: listener => linkEvents.subscribe(listener),
    takeDocuments: takeInboxDocuments,
  }).subscribe(batch => documents.push(...batch));
  linkEvents.emit();
  await waitUntil(() => documents.length > 0);
  await writeFile(`${documentDirectory}/late.pdf`, 'late');
  await rename(
    `${documentDirectory}/late.pdf`,
    `${documentDirectory}/Inbox/late.pdf`,
  );
  linkEvents.emit();
  await waitUntil(() => documents.at(-1).fileName === 'late.pdf');

  expect(
    await Promise.all(documents.map(({uri}) => readFile(new URL(uri), 'utf8'))),
  ).toEqual([...inboxPaths, 'late']);
  expect(documents[2]).toMatchObject({
    fileName: 'Order #5 100%.pdf',
    mimeType: 'application/pdf',
    byteSize: inboxPaths[2].length,
  });
  expect(await readdir(documentDirectory, {recursive: true})).toEqual([
    'Inbox',
    'private.pdf',
  ]);
});
