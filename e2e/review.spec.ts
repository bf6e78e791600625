import {expect, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {
  createTestRetailer,
  createTestUser,
  uploadTestImage,
} from '../dev/testing';
import {
  createOfferLine,
  createTestLine,
  type TestReceiptOptions,
} from '../server/src/modules/receipts/testing/submitTestReceipt';
import {decideTestReceipt} from '../server/src/modules/reviews/testing/decideTestReceipt';
import {
  createReviewScenario,
  OTHER_LINES,
  RETAILER_NAME,
} from '../server/src/modules/reviews/testing/reviewScenario';
import {checkLedgerInvariants} from '../server/src/modules/ledger/ledgerInvariants';
import {checkScreen, getButton, getText, openTab, test} from './support';
import {expectAfterOcr} from './support/rewardActions';

async function pressKeys(page: Page, ...keys: string[]) {
  for (const key of keys) {
    await page.keyboard.press(key);
  }
}

async function enterText(page: Page, text: string) {
  await page.keyboard.type(text);
  await page.keyboard.press('Enter');
}

const expectTotal = (page: Page, total: string) =>
  expect(page.getByRole('textbox', {name: 'Total'})).toHaveValue(total);
const expectEmptyQueue = (page: Page) =>
  expect(page.getByText('All caught up')).toBeVisible();

test.afterEach(async ({server}) => {
  const results = await checkLedgerInvariants(server.database);
  expect(results.flatMap(({violatingIds}) => violatingIds)).toEqual([]);
});

test('acceptance 9: an approved 150-cent offer is pending in Rewards and its receipt is approved', async ({
  server,
  openApp,
  openBackOffice,
}) => {
  const scenario = await createReviewScenario(server);
  const {shopper} = scenario;
  const receipt = await scenario.submitReceipt({
    imageKeys: [await uploadTestImage(shopper, await scenario.renderPhoto())],
    retailerId: null,
    totalCents: null,
    extraction: 'pending',
  });

  const page = await openBackOffice('reviewer');
  await expectAfterOcr(page.getByRole('list', {name: 'Lines'})).toBeVisible();
  await expectTotal(page, '$31.26');
  await expect(page.getByText('1 receipt waiting · oldest')).toBeVisible();
  await checkScreen(page, 'review-clean');
  await getButton(page, 'Approve $1.50').click();
  await expectEmptyQueue(page);
  await checkScreen(page, 'review-empty');
  expect((await scenario.waitForOutcome(receipt)).status).toBe('approved');

  const app = await openApp({email: shopper.email});
  await openTab(app, 'Rewards');
  await expect(app.getByRole('group', {name: 'Pending $1.50'})).toBeVisible();
  await expect(getText(app, /^Approved$/)).toBeVisible();
});

test('ten receipts are cleared by keyboard alone', async ({
  server,
  openBackOffice,
}) => {
  const {yogurt, oats, submitReceipt, waitForOutcome} =
    await createReviewScenario(server);
  const unmatchedLines = [createTestLine({description: 'MB PLAIN TUB 32Z'})];
  const cases: [
    TestReceiptOptions,
    keys: string[],
    expectedStatus: string,
    expectedCents: number,
  ][] = [
    [{}, ['a'], 'approved', 150],
    [{offers: [yogurt, oats]}, ['a'], 'approved', 225],
    [{}, ['r', '1'], 'rejected', 0],
    [{offers: [yogurt, oats]}, ['1', 'a'], 'partially_approved', 150],
    [{offers: [yogurt, oats], offerIds: [yogurt.id]}, ['a'], 'approved', 225],
    [{extraction: null}, ['1', 'a', 'f', 'a'], 'approved', 150],
    [
      {extraction: {lines: unmatchedLines}},
      ['ArrowDown', 'Shift+Digit1', 'a'],
      'approved',
      150,
    ],
    [{}, ['o', ...'oats', 'Enter', 'a'], 'approved', 225],
    [{}, ['r', 't', ...'Torn', 'Enter'], 'rejected', 0],
    [{}, ['a'], 'approved', 150],
  ];
  const receipts = [];
  for (const [index, [options]] of cases.entries()) {
    receipts.push(await submitReceipt({...options, totalCents: 2000 + index}));
  }

  const page = await openBackOffice('reviewer');
  await expect(page.getByText('10 receipts waiting')).toBeVisible();
  for (const [index, [, keys]] of cases.entries()) {
    await expectTotal(page, `$20.0${index}`);
    if (keys[0] === 'a') {
      await expect(getButton(page, /^Approve \$/)).toBeEnabled();
    }
    await pressKeys(page, ...keys);
  }
  await expectEmptyQueue(page);

  for (const [index, [, , status, cashBackCents]] of cases.entries()) {
    expect(await waitForOutcome(receipts[index])).toMatchObject({
      status,
      cashBackCents,
    });
  }
});

test('a reviewer sees that lines sum to $61 on a $54 receipt, corrects them and approves', async ({
  server,
  openBackOffice,
}) => {
  const {yogurt, oats, submitReceipt, waitForOutcome} =
    await createReviewScenario(server);
  const lines = [
    createTestLine({amountCents: 800}),
    {...createOfferLine(yogurt), amountCents: 500},
    ...Array.from({length: 48}, (_value, index) =>
      createTestLine({...OTHER_LINES[index % 5], amountCents: 100}),
    ),
  ];
  const receipt = await submitReceipt({
    offers: [yogurt, oats],
    totalCents: 5400,
    extraction: {lines},
  });
  const page = await openBackOffice('reviewer');
  const warning = page.getByText(
    'Lines add up to $61.00, but the total is $54.00.',
  );
  await expect(warning).toBeVisible();
  expect(
    await page
      .getByRole('main')
      .evaluate(main => [
        main.scrollWidth - main.clientWidth,
        main.scrollHeight - main.clientHeight,
      ]),
  ).toEqual([0, 0]);
  await checkScreen(page, 'review-unreconciled');

  await pressKeys(page, 'ArrowDown', 'e', 'Tab');
  await enterText(page, 'one');
  await expect(page.getByText('Enter an amount, like 4.99')).toBeVisible();
  await checkScreen(page, 'review-line-dialog');
  await pressKeys(page, 'ControlOrMeta+a');
  await enterText(page, '1');
  await expect(warning).toBeHidden();

  await getButton(
    page.getByRole('group', {name: oats.title}),
    'Refuse',
  ).click();
  await page.getByRole('combobox', {name: 'Reason for the shopper'}).click();
  await page.getByRole('option', {name: 'voided'}).click();
  await checkScreen(page, 'review-refused-offer');
  await pressKeys(page, 'a');
  await expectEmptyQueue(page);

  expect(await waitForOutcome(receipt)).toMatchObject({
    lines: lines.with(0, {...lines[0], amountCents: 100}),
    claims: [
      {result: 'credited'},
      {rejectReason: 'This item was voided or returned'},
    ],
  });
});

test('corrections rerun the rules, and a suspected duplicate needs its own key', async ({
  server,
  openBackOffice,
}) => {
  const {shopper, renderPhoto, submitReceipt, waitForOutcome} =
    await createReviewScenario(server);
  await createTestRetailer(server, {name: 'Northgate Foods'});
  const otherShopper = await createTestUser(server, {
    email: 'christopher.vanderbilt-okafor@mail.example.com',
  });
  await submitReceipt(
    {
      imageKeys: [
        await uploadTestImage(
          otherShopper,
          await renderPhoto({rotationDegrees: 4}),
        ),
      ],
      totalCents: 3126,
      offerIds: [],
    },
    otherShopper,
  );
  const receipt = await submitReceipt({
    imageKeys: [await uploadTestImage(shopper, await renderPhoto())],
    totalCents: 3726,
  });
  const page = await openBackOffice('reviewer');
  await expect(page.getByRole('combobox', {name: 'Store'})).toHaveValue(
    RETAILER_NAME,
  );

  for (const [key, text, expectedMessage, validText] of [
    ['m', 'north', 'Not valid at this store.', 'harv'],
    [
      'd',
      '1/1/2020',
      'The date is more than 14 days before',
      receipt.purchaseDate,
    ],
    ['t', '31..26', 'Enter an amount, like 54.20', '31.26'],
  ]) {
    await pressKeys(page, key);
    await enterText(page, text);
    await expect(page.getByText(expectedMessage)).toBeVisible();
    await checkScreen(page, `review-rule-${key}`);
    await pressKeys(page, 'a', 'Escape', key);
    await enterText(page, validText);
  }

  await expect(
    page.getByRole('img', {name: 'Possible duplicate'}),
  ).toBeVisible();
  await expect(getButton(page, 'Approve $1.50')).toBeDisabled();
  await checkScreen(page, 'review-duplicate');
  await pressKeys(page, 'r');
  await checkScreen(page, 'review-reject-dialog');
  await pressKeys(page, 'Escape', 'f', 'a');
  await expectEmptyQueue(page);
  expect(await waitForOutcome(receipt)).toMatchObject({
    status: 'approved',
    totalCents: 3126,
  });
});

test('a sideways photo starts upright, and a selected line is highlighted on its segment', async ({
  server,
  openBackOffice,
}) => {
  const {shopper, renderPhoto, submitReceipt} =
    await createReviewScenario(server);
  const photos = [
    await renderPhoto({verticalRange: [0, 0.45]}),
    await renderPhoto({verticalRange: [0.3, 1], rotationDegrees: 90}),
  ];
  await submitReceipt({
    imageKeys: await Promise.all(
      photos.map(photo => uploadTestImage(shopper, photo)),
    ),
    totalCents: null,
    extraction: 'pending',
  });
  const page = await openBackOffice('reviewer');
  const getHighlightSize = async () =>
    (await page.getByTestId('line-highlight').boundingBox())!;

  await expectAfterOcr(page.getByRole('list', {name: 'Lines'})).toBeVisible();
  await page.getByRole('button', {name: 'JASMINE RICE'}).click();

  await expect(
    page.getByRole('img', {name: 'Receipt, photo 2 of 2'}),
  ).toBeVisible();
  await checkScreen(page, 'review-highlight');
  const uprightSize = await getHighlightSize();
  expect(uprightSize.width).toBeGreaterThan(5 * uprightSize.height);
  await pressKeys(page, ']');
  const rotatedSize = await getHighlightSize();
  expect(rotatedSize.height).toBeGreaterThan(5 * rotatedSize.width);

  await pressKeys(page, 'ArrowLeft');
  const firstPhoto = page.getByRole('img', {name: 'Receipt, photo 1 of 2'});
  const {width} = (await page
    .getByRole('region', {name: 'This receipt'})
    .boundingBox())!;
  await pressKeys(page, '=');
  await expect
    .poll(async () => (await firstPhoto.boundingBox())!.width)
    .toBeGreaterThan(1.4 * width);
});

test('a decision survives a lost reply and a closed tab, and undo restores its edits', async ({
  server,
  openBackOffice,
}) => {
  const {shopper, submitReceipt, waitForOutcome} =
    await createReviewScenario(server);
  const receipt = await submitReceipt({totalCents: 1000});
  const page = await openBackOffice('reviewer');
  await expectTotal(page, '$10.00');
  await pressKeys(page, 't');
  await enterText(page, '12.5');
  await pressKeys(page, 'r', '1');
  await expect(
    page.getByText(`Rejected the receipt of ${shopper.email}`),
  ).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeEnabled();

  await pressKeys(page, 'z');

  await expect(getButton(page, 'Undo')).toBeHidden();
  await expectTotal(page, '$12.50');
  await page.route(
    '**/decisions/*',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await getButton(page, 'Approve $1.50').click();
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await getButton(page, 'Approve $1.50').click();
  await expect(
    page.getByText(`Approved $1.50 for ${shopper.email}`),
  ).toBeVisible();
  await page.close();
  expect(await waitForOutcome(receipt)).toMatchObject({
    status: 'approved',
    totalCents: 1250,
    cashBackCents: 150,
  });
});

test('the next receipt opens without the network, and a skipped one can be reviewed later', async ({
  server,
  openBackOffice,
}) => {
  const {submitReceipt} = await createReviewScenario(server);
  await submitReceipt({totalCents: 1000});
  const {imageKeys} = await submitReceipt({totalCents: 2000, extraction: null});
  const page = await openBackOffice('reviewer');
  await expectTotal(page, '$10.00');
  await page.waitForFunction(
    key =>
      performance
        .getEntriesByType('resource')
        .some(({name}) => name.includes(key)),
    imageKeys[0],
  );
  await page.context().setOffline(true);

  await pressKeys(page, 's');

  await expectTotal(page, '$20.00');
  await expect(page.getByRole('img', {name: 'Receipt, photo'})).toBeVisible();
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await checkScreen(page, 'review-offline');
  await page.context().setOffline(false);
  await pressKeys(page, 's');
  await expect(page.getByText('Nothing for you right now')).toBeVisible();
  await checkScreen(page, 'review-skipped');
  await getButton(page, 'Review skipped receipts').click();
  await expectTotal(page, '$10.00');
});

test('a reviewer reopens a rejected offer from its ticket, supplying the store and total', async ({
  server,
  openBackOffice,
}) => {
  const {shopper, yogurt, oats, renderPhoto, submitReceipt, getReceipt} =
    await createReviewScenario(server);
  const receipt = await submitReceipt({
    imageKeys: [await uploadTestImage(shopper, await renderPhoto())],
    offers: [yogurt, oats],
    offerIds: [yogurt.id],
    retailerId: null,
    totalCents: null,
    extraction: null,
  });
  await decideTestReceipt(
    server,
    await createTestUser(server, {role: 'reviewer'}),
    receipt.id,
    {rejectReason: 'The photo is too blurry to read'},
  );
  const {ticket} = await shopper.api.tickets.createTicket({
    body: {
      id: randomUUID(),
      contactEmail: shopper.email,
      receiptId: receipt.id,
      message: 'The yogurt is the first line. Could you look again?',
    },
  });
  const page = await openBackOffice('reviewer');
  await page.goto(`${server.url}/backoffice/tickets/${ticket.id}`);
  await expect(page.getByRole('img', {name: 'Receipt, photo'})).toBeVisible();
  await checkScreen(page, 'review-summary');

  await getButton(page, 'Reopen and credit').click();
  await getButton(page, 'Credit $1.50').click();
  await expect(page.getByText('Choose the store to approve.')).toBeVisible();
  await checkScreen(page, 'review-reopen');
  await page.getByRole('combobox', {name: 'Store'}).click();
  await page.getByRole('option', {name: RETAILER_NAME}).click();
  await page.getByRole('textbox', {name: 'Total'}).fill('31.26');
  await getButton(page, 'Credit $1.50').click();

  await expect(page.getByRole('group', {name: yogurt.title})).toContainText(
    'Credited',
  );
  expect(await getReceipt(receipt)).toMatchObject({
    status: 'approved',
    retailerName: RETAILER_NAME,
    totalCents: 3126,
    cashBackCents: 150,
  });
});
