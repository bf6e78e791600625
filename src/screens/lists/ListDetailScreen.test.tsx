import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ThemeProvider} from '@rneui/themed';
import {QueryClientProvider} from '@tanstack/react-query';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {createFakeDevice} from '../../../dev/fakes/device';
import DialogProvider from '../../components/DialogProvider';
import {RuntimeContext} from '../../context/RuntimeContext';
import {APP_THEMES} from '../../context/theme';
import {startAppRuntime} from '../../stores/appRuntime';
import ItemCaptions from './detail/ItemCaptions';
import ItemCell from './detail/ItemCell';
import SavingsBanner from './detail/SavingsBanner';
import ListDetailScreen from './ListDetailScreen';
import ListTotals from './planning/ListTotals';

const Stack = createNativeStackNavigator();

/** A row gives its child a new props object on every render, so an identical object proves that it did not render. */
const getChildPropsByText = () =>
  new Map(
    screen
      .UNSAFE_getAllByType(ItemCell)
      .map(cell => [cell.props.item.text, cell.findByType(ItemCaptions).props]),
  );

let runtime;

beforeAll(async () => {
  runtime = await startAppRuntime(createFakeDevice());
});
afterAll(() => runtime.stop());

function renderList(listId) {
  render(
    <ThemeProvider theme={APP_THEMES.light}>
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <GestureHandlerRootView>
            <DialogProvider>
              <NavigationContainer>
                <Stack.Navigator>
                  <Stack.Screen
                    name="ListDetail"
                    component={ListDetailScreen}
                    initialParams={{listId}}
                  />
                </Stack.Navigator>
              </NavigationContainer>
            </DialogProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </RuntimeContext>
    </ThemeProvider>,
  );
}

test('the screen stays awake while the open list has items left', async () => {
  const {services, stores} = runtime.getState();
  const {createList, addItems} = stores.lists.getState();
  const listId = await createList({name: 'Party', type: 'event'});
  await addItems(listId, [{text: 'Cake'}]);
  renderList(listId);
  for (const isAwake of [true, false, true]) {
    const checkbox = await screen.findByRole('checkbox', {name: 'Cake'});
    expect(services.device.screen.isAwake).toBe(isAwake);
    await act(async () => fireEvent.press(checkbox));
  }
});

test('the list is priced and matched after its first render, and a check only adds to the cart', async () => {
  const {createList, addItems} = runtime.getState().stores.lists.getState();
  const listId = await createList({name: 'Market', type: 'grocery'});
  await addItems(listId, [
    {text: 'Figs', quantity: 2, priceCents: 250},
    {text: 'Kale'},
  ]);
  renderList(listId);
  const getPlan = () => screen.UNSAFE_getByType(ListTotals).props.plan;
  const getOffers = () => screen.UNSAFE_getByType(SavingsBanner).props.offers;
  expect([getPlan(), getOffers()]).toEqual([undefined, undefined]);
  await screen.findByLabelText('Estimated $5.00+');
  await waitFor(() => expect(getOffers()).toBeDefined());
  const [plan, offers] = [getPlan(), getOffers()];

  await act(async () => fireEvent.press(screen.getByText(/^Figs/)));
  await screen.findByLabelText('In cart $5.00');
  await act(() => new Promise(resolve => setTimeout(resolve, 20)));
  expect(getPlan()).toBe(plan);
  expect(getOffers()).toBe(offers);
});

test("checking an item in a 500-item list re-renders no other item's row", async () => {
  const listStore = runtime.getState().stores.lists;
  const {createList, addItems, updateItem} = listStore.getState();
  const listId = await createList({name: 'Groceries', type: 'grocery'});
  const {additions} = await addItems(
    listId,
    Array.from({length: 500}, (_value, index) => ({text: `Item ${index}`})),
  );
  renderList(listId);
  const checkbox = await screen.findByRole('checkbox', {name: 'Item 0'});
  const initialPropsByText = getChildPropsByText();
  const listChangedRows = () => {
    const propsByText = getChildPropsByText();
    return [...initialPropsByText]
      .filter(([text, props]) => propsByText.get(text) !== props)
      .map(([text]) => text);
  };
  expect(initialPropsByText.size).toBeGreaterThan(10);

  await act(async () => fireEvent.press(checkbox));
  expect(listStore.getState().listsById[listId].items[0].checked).toBe(true);
  expect(listChangedRows()).toEqual(['Item 0']);

  await act(() => updateItem(listId, additions[3].item.id, {quantity: 2}));
  expect(listChangedRows()).toEqual(['Item 0', 'Item 3']);
});
