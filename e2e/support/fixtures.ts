import type {StaffRole} from '@cartpenny/domain';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import express from 'express';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createControlApp} from '../../dev/server/createControlApp';
import {PROJECT_DIRECTORY} from '../../dev/server/devEnvironment';
import type {DevServerOptions} from '../../dev/server/startDevServer';
import {
  createTestUser,
  startTestServer,
  type TestServer,
} from '../../dev/testing';
import {startHttpServer} from '../../server/src/http/startHttpServer';
import {MediaStorage} from '../../server/src/integrations/media/mediaStorage';
import {createReceiptExtractor} from '../../server/src/modules/receipts';
import {completeSignIn, getButton, signIn, skipWelcome} from './actions';

interface PageOptions extends BrowserContextOptions {
  /** Without it, a fresh install opens on the Scan tab. */
  hasWelcome?: boolean;
}

interface Fixtures {
  /** The real server and worker on an empty database of the test's own. */
  server: TestServer;
  appUrl: string;
  /** Opens a page in a new browser context. A console error on it fails the test. */
  openPage(url: string, options: PageOptions): Promise<Page>;
  /** Launches a fresh install, and signs in on the More tab if `email` is given. */
  openApp(options?: PageOptions & {email?: string}): Promise<Page>;
  openBackOffice(
    role: StaffRole,
    options?: BrowserContextOptions,
  ): Promise<Page>;
}

interface WorkerFixtures {
  mediaDirectory: string;
  /** A worker's tests share the image and OCR threads, which take seconds to start. */
  sharedServices: DevServerOptions['sharedServices'];
}

export const test = baseTest.extend<Fixtures, WorkerFixtures>({
  mediaDirectory: [
    // Playwright reads a fixture's dependencies from its destructuring pattern.
    async ({}, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'cartpenny-media-'));
      await provide(directory);
      await rm(directory, {recursive: true, force: true});
    },
    {scope: 'worker'},
  ],

  sharedServices: [
    async ({mediaDirectory}, provide) => {
      const mediaStorage = new MediaStorage(mediaDirectory);
      const receiptExtractor = createReceiptExtractor();
      await provide({mediaStorage, receiptExtractor});
      await Promise.all([mediaStorage.close(), receiptExtractor.close()]);
    },
    {scope: 'worker'},
  ],

  async server({mediaDirectory, sharedServices}, provide) {
    const server = await startTestServer({
      hasWorker: true,
      sharedServices,
      environment: {MEDIA_DIRECTORY: mediaDirectory},
    });
    await provide(server);
    await server.stop();
  },

  async appUrl({server}, provide) {
    const webServer = await startHttpServer(
      express()
        .use('/api', server.handleRequest)
        .use('/dev-api', createControlApp(server))
        .use(express.static(path.join(PROJECT_DIRECTORY, 'build/browser'))),
    );
    server.context.config.PUBLIC_URL = `${webServer.url}/api`;
    await provide(webServer.url);
    await webServer.stop();
  },

  async openPage({browser, appUrl}, provide) {
    const contexts: BrowserContext[] = [];
    const errorMessages: string[] = [];
    await provide(async (url, {hasWelcome, ...options}) => {
      const context = await browser.newContext({baseURL: appUrl, ...options});
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error =>
        errorMessages.push(error.stack ?? error.message),
      );
      page.on('console', message => {
        // Chromium itself reports each refused or dropped request. Only a 500 is a fault.
        if (
          message.type() === 'error' &&
          !/^Failed to load resource(?!.* 500)/.test(message.text())
        ) {
          errorMessages.push(message.text());
        }
      });
      if (!hasWelcome) {
        await skipWelcome(page);
      }
      await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errorMessages).toEqual([]);
  },

  async openApp({openPage, server}, provide) {
    await provide(async ({email, ...contextOptions} = {}) => {
      const page = await openPage('/', {
        viewport: {width: 390, height: 844},
        ...contextOptions,
      });
      await page
        .getByRole('tab', {name: 'More'})
        .or(getButton(page, 'Skip'))
        .waitFor();
      if (email) {
        await signIn(page, server, email);
      }
      return page;
    });
  },

  async openBackOffice({openPage, server}, provide) {
    await provide(async (role, options) => {
      const {email} = await createTestUser(server, {
        email: `${role}@example.com`,
        role,
      });
      const page = await openPage(`${server.url}/backoffice/`, {
        viewport: {width: 1440, height: 900},
        ...options,
      });
      await completeSignIn(page, server, email);
      return page;
    });
  },
});
