import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';
import {mkdir, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {Linking} from 'react-native';
import {waitUntil} from '../../../dev/testing/waitUntil';
import {incomingDocuments} from './documents';

jest.mock('react-native', () => ({
  Platform: {OS: 'ios'},
  Linking: {addEventListener: jest.fn(() => ({remove() {}}))},
}));
jest.mock('@react-native-documents/picker', () => ({types: {}}));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = require('node:fs');
  const root = fs.mkdtempSync(
    `${require('node:os').tmpdir()}/cartpenny-inbox-`,
  );
  return {
    CachesDirectoryPath: `${root}/Caches`,
    DocumentDirectoryPath: `${root}/Documents`,
    exists: async target => fs.existsSync(target),
    mkdir: target => fs.promises.mkdir(target, {recursive: true}),
    unlink: target => fs.promises.rm(target, {recursive: true}),
    moveFile: fs.promises.rename,
    stat: fs.promises.stat,
    readDir: async directory =>
      fs
        .readdirSync(directory, {withFileTypes: true})
        .reverse()
        .map(entry =>
          Object.create(entry, {path: {value: `${directory}/${entry.name}`}}),
        ),
  };
});

afterAll(() => rm(path.dirname(DocumentDirectoryPath), {recursive: true}));

test("the inbox is delivered once and in order, and a link to one of the app's own files imports nothing", async () => {
  const inboxPaths = [
    'Inbox/1/00/b.png',
    'Inbox/1/01/a.png',
    'Inbox/Order #5 100%.pdf',
  ];
  for (const relativePath of [...inboxPaths, 'private.pdf']) {
    const filePath = path.join(DocumentDirectoryPath, relativePath);
    await mkdir(path.dirname(filePath), {recursive: true});
    await writeFile(filePath, relativePath);
  }
  const documents = [];
  incomingDocuments.subscribe(batch => documents.push(...batch));
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;
  emitUrl({url: `file://${DocumentDirectoryPath}/Inbox/../private.pdf`});
  await waitUntil(() => documents.length > 0);
  await writeFile(`${DocumentDirectoryPath}/Inbox/late.pdf`, 'late');
  emitUrl({url: 'cartpenny://inbox'});
  await waitUntil(() => documents.at(-1).fileName === 'late.pdf');

  expect(
    await Promise.all(documents.map(({uri}) => readFile(new URL(uri), 'utf8'))),
  ).toEqual([...inboxPaths, 'late']);
  expect(documents[2]).toMatchObject({
    fileName: 'Order #5 100%.pdf',
    mimeType: 'application/pdf',
    byteSize: inboxPaths[2].length,
  });
  expect(await readdir(DocumentDirectoryPath, {recursive: true})).toEqual([
    'Inbox',
    'private.pdf',
  ]);
});
