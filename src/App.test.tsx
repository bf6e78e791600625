import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {setMaxListeners} from 'node:events';
import App from '../App';
import {createFakeDevice} from '../dev/fakes/device';
import Row from './components/Row';
import ToastLayer from './components/ToastLayer';
import ScanScreen from './screens/scan/ScanScreen';
import {
  INVITE_TOKEN,
  NOW,
  PRODUCT_GTIN,
  RECORD_ID,
  RESPONSES_BY_PATH,
} from './testing/apiResponses';

const FRAME = {x: 0, y: 0, width: 390, height: 844};
const INSETS = {top: 47, right: 0, bottom: 34, left: 0};

const EXPECTED_TEXTS_BY_TAB = {
  Scan: 'Point at a barcode or QR code',
  Lists: '1 item',
  Offers: '$1.00 back',
  Rewards: '1 receipt · 100%',
  More: 'dana@example.com',
};

const EXPECTED_TEXTS_BY_SCREEN = {
  Region: 'Canada',
  ScanResult: 'Full address',
  ProductDetail: 'Nutri-Score B',
  History: 'recipes.example',
  ListDetail: 'Coupons for this list',
  ListCoupons: 'On sale this week',
  ListPrices: 'Nothing to compare yet',
  ListMembers: 'Invite someone',
  ListInvite: "Couldn't load the invite link",
  JoinList: "Couldn't load this invite",
  AisleScan: 'Done',
  OfferDetail: 'Any size.',
  Circular: 'Milk, 1 gal',
  Checkout: 'Type in a card',
  ReceiptCapture: 'Fit the receipt between the lines',
  ReceiptStatus: 'WHL MILK',
  ReceiptSearch: 'Any status',
  ReceiptEdit: 'Purchase date',
  Spending: 'Dairy & eggs',
  PriceHistory: 'Lowest',
  CashOut: '$12.25',
  PayoutDetail: 'Sent',
  Account: 'Export my data',
  PayoutAccount: 'Where should we send your cash back?',
  DeleteAccount: "Couldn't load your account",
  Sync: 'Waiting to sync',
  Settings: 'Safe-link warnings',
  Allergens: 'Peanuts',
  About: 'Data credits',
  TicketList: 'Where is my money?',
  TicketForm: 'Send ticket',
  TicketDetail: 'View receipt',
};

/** Sends the event that the platform would to each native view with the handler `propName`. */
async function emitNativeEvent(propName, nativeEvent) {
  const views = screen.UNSAFE_root.findAll(
    ({type, props}) => typeof type === 'string' && props[propName],
  );
  await act(async () =>
    views.forEach(({props}) => props[propName]({nativeEvent, persist() {}})),
  );
}

/** React Native refuses text outside <Text>, which the browser accepts. */
function listUnwrappedTexts(node) {
  return (node.children ?? []).flatMap(child =>
    typeof child !== 'string'
      ? listUnwrappedTexts(child)
      : node.type === 'Text'
        ? []
        : child,
  );
}

async function expectText(text) {
  await screen.findAllByText(text);
  await emitNativeEvent('onLayout', {layout: FRAME});
  expect(listUnwrappedTexts(screen.toJSON())).toEqual([]);
}

async function pressButton(name) {
  const button = await screen.findByLabelText(name);
  await act(async () => fireEvent.press(button));
}

async function submitField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
  await act(async () => fireEvent(field, 'submitEditing'));
}

// Every store listens to the account's AbortSignal, and Node warns above 10 listeners.
setMaxListeners(100);

test('every tab and stack screen renders with native components', async () => {
  jest.useFakeTimers({now: NOW});
  const consoleError = jest.spyOn(console, 'error');
  const device = createFakeDevice();
  device.http.interceptor = async (config, sendRequest) => {
    const data = RESPONSES_BY_PATH[config.url];
    return data
      ? {data, status: 200, statusText: 'OK', headers: {}, config}
      : sendRequest();
  };
  await device.sql.executeStatement('SELECT 1', []);
  render(<App services={device} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  await emitNativeEvent('onInsetsChange', {frame: FRAME, insets: INSETS});
  await expectText('One app for the whole grocery trip');
  await pressButton('Get started');
  await expectText('Where do you shop?');
  await pressButton('Next');
  await expectText('Peanuts');
  await pressButton('Done');
  await expectText(EXPECTED_TEXTS_BY_TAB.Offers);
  await pressButton(/^Scan/);
  await expectText(EXPECTED_TEXTS_BY_TAB.Scan);

  const tabs = screen.UNSAFE_getByType(ScanScreen).props.navigation;
  const stack = tabs.getParent();
  const navigate = (name, params) =>
    act(async () => tabs.navigate(name, params));
  const closeScreen = async () => {
    const {params} = stack.getState().routes.at(-1);
    await act(async () => stack.popToTop());
    return params;
  };
  expect(tabs.getState().routeNames).toEqual(
    Object.keys(EXPECTED_TEXTS_BY_TAB),
  );
  expect(stack.getState().routeNames).toEqual([
    'Tabs',
    'SignIn',
    ...Object.keys(EXPECTED_TEXTS_BY_SCREEN),
  ]);

  await navigate('SignIn');
  await submitField('E-mail', 'dana@example.com');
  await submitField('6-digit code', '123456');
  await expectText(EXPECTED_TEXTS_BY_TAB.Scan);

  await act(async () =>
    device.camera.presentCodes([
      {rawValue: 'https://recipes.example/', format: 'qr'},
    ]),
  );
  await expectText(EXPECTED_TEXTS_BY_SCREEN.ScanResult);
  const {scanId} = await closeScreen();

  await navigate('Lists');
  await pressButton('New list');
  await submitField('List name', 'Groceries');
  await submitField('Add items', 'milk');
  await pressButton('List options');
  await act(async () => fireEvent.press(screen.getByText('Duplicate list')));
  const {listId} = await closeScreen();

  // A toast clears the focused tab's floating button or footer. The layout of the tab bar and of a footer is FRAME.
  for (const [name, marginBottom] of Object.entries({
    Lists: FRAME.height + 96,
    Rewards: 2 * FRAME.height + 10,
    More: INSETS.bottom + 80,
  })) {
    await navigate(name);
    await emitNativeEvent('onLayout', {layout: FRAME});
    expect(
      screen.UNSAFE_getByType(ToastLayer).findByType(Row).props.style,
    ).toContainEqual({marginBottom});
  }

  // A link to the screen in front opens no second copy.
  await act(async () => device.links.receiveUrl(`cartpenny://lists/${listId}`));
  await act(async () => device.links.receiveUrl(`cartpenny://lists/${listId}`));
  expect(stack.getState().routes).toHaveLength(2);
  await closeScreen();

  for (const [name, text] of Object.entries(EXPECTED_TEXTS_BY_SCREEN)) {
    await navigate(name, {
      scanId,
      listId,
      barcode: PRODUCT_GTIN,
      token: INVITE_TOKEN,
      offerId: RECORD_ID,
      retailerId: RECORD_ID,
      receiptId: RECORD_ID,
      description: 'WHL MILK',
      payoutId: RECORD_ID,
      ticketId: RECORD_ID,
    });
    await expectText(text);
    await closeScreen();
  }
  for (const [name, text] of Object.entries(EXPECTED_TEXTS_BY_TAB)) {
    await navigate(name);
    await expectText(text);
  }
  await navigate('Offers', {section: 'circulars'});
  await expectText(/^1 deal/);
  await navigate('Offers', {section: 'stores'});
  await pressButton('Find stores near me');
  await expectText('1 store near you');
  await act(async () =>
    fireEvent.press(screen.getByText('2029 Union St, Chicago')),
  );
  await expectText('1 offer here');

  expect(consoleError).not.toHaveBeenCalled();
});
