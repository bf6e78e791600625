import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import AppHeaderTitle from '../components/AppHeaderTitle';
import {usePalette} from '../context/theme';
import CheckoutScreen from '../screens/checkout/CheckoutScreen';
import JoinListScreen from '../screens/lists/JoinListScreen';
import ListCouponsScreen from '../screens/lists/ListCouponsScreen';
import ListDetailScreen from '../screens/lists/ListDetailScreen';
import ListInviteScreen from '../screens/lists/ListInviteScreen';
import ListMembersScreen from '../screens/lists/ListMembersScreen';
import ListPricesScreen from '../screens/lists/planning/ListPricesScreen';
import AisleScanScreen from '../screens/lists/trip/AisleScanScreen';
import AboutScreen from '../screens/more/AboutScreen';
import AccountScreen from '../screens/more/AccountScreen';
import DeleteAccountScreen from '../screens/more/DeleteAccountScreen';
import RegionScreen from '../screens/more/RegionScreen';
import SettingsScreen from '../screens/more/SettingsScreen';
import AllergensScreen from '../screens/more/allergens/AllergensScreen';
import SignInScreen from '../screens/more/signIn/SignInScreen';
import TicketDetailScreen from '../screens/more/support/TicketDetailScreen';
import TicketFormScreen from '../screens/more/support/TicketFormScreen';
import TicketListScreen from '../screens/more/support/TicketListScreen';
import SyncScreen from '../screens/more/sync/SyncScreen';
import CircularScreen from '../screens/offers/CircularScreen';
import OfferDetailScreen from '../screens/offers/OfferDetailScreen';
import CashOutScreen from '../screens/rewards/payouts/CashOutScreen';
import PayoutAccountScreen from '../screens/rewards/payouts/PayoutAccountScreen';
import PayoutDetailScreen from '../screens/rewards/payouts/PayoutDetailScreen';
import ReceiptCaptureScreen from '../screens/rewards/receipts/ReceiptCaptureScreen';
import ReceiptStatusScreen from '../screens/rewards/receipts/ReceiptStatusScreen';
import ReceiptEditScreen from '../screens/rewards/receipts/history/ReceiptEditScreen';
import ReceiptSearchScreen from '../screens/rewards/receipts/history/ReceiptSearchScreen';
import PriceHistoryScreen from '../screens/rewards/spending/PriceHistoryScreen';
import SpendingScreen from '../screens/rewards/spending/SpendingScreen';
import HistoryScreen from '../screens/scan/HistoryScreen';
import ProductDetailScreen from '../screens/scan/ProductDetailScreen';
import ScanResultScreen from '../screens/scan/ScanResultScreen';
import HomeScreen from './HomeScreen';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

function renderTitle({children}: {children: string}): ReactElement {
  return <AppHeaderTitle>{children}</AppHeaderTitle>;
}

export default function StackNavigator(): ReactElement {
  const palette = usePalette();
  return (
    <Stack.Navigator
      screenOptions={{
        headerStyle: {backgroundColor: palette.primaryFill},
        headerTintColor: palette.onFill,
        headerTitle: renderTitle,
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        // iOS 26 would put the white buttons on pale glass.
        headerRightBackgroundVisible: false,
      }}>
      <Stack.Screen
        name="Tabs"
        component={HomeScreen}
        options={{title: 'Cartpenny', headerShown: false}}
      />
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={{title: 'Sign in'}}
      />
      <Stack.Screen
        name="Region"
        component={RegionScreen}
        options={{title: 'Region'}}
      />
      <Stack.Screen
        name="ScanResult"
        component={ScanResultScreen}
        options={{title: 'Scan result'}}
      />
      <Stack.Screen
        name="ProductDetail"
        component={ProductDetailScreen}
        options={{title: 'Product'}}
      />
      <Stack.Screen
        name="History"
        component={HistoryScreen}
        options={{title: 'History'}}
      />
      <Stack.Screen
        name="ListDetail"
        component={ListDetailScreen}
        options={{title: 'List'}}
      />
      <Stack.Screen
        name="ListCoupons"
        component={ListCouponsScreen}
        options={{title: 'Coupons for this list'}}
      />
      <Stack.Screen
        name="ListPrices"
        component={ListPricesScreen}
        options={{title: 'Where to shop'}}
      />
      <Stack.Screen
        name="ListMembers"
        component={ListMembersScreen}
        options={{title: 'Members'}}
      />
      <Stack.Screen
        name="ListInvite"
        component={ListInviteScreen}
        options={{title: 'Invite'}}
      />
      <Stack.Screen
        name="JoinList"
        component={JoinListScreen}
        options={{title: 'Join list'}}
      />
      <Stack.Screen
        name="AisleScan"
        component={AisleScanScreen}
        options={{title: 'Scan items'}}
      />
      <Stack.Screen
        name="OfferDetail"
        component={OfferDetailScreen}
        options={{title: 'Offer'}}
      />
      <Stack.Screen
        name="Circular"
        component={CircularScreen}
        options={{title: 'Weekly deals'}}
      />
      <Stack.Screen
        name="Checkout"
        component={CheckoutScreen}
        options={{title: 'Checkout'}}
      />
      <Stack.Screen
        name="ReceiptCapture"
        component={ReceiptCaptureScreen}
        options={{title: 'Add receipt'}}
      />
      <Stack.Screen
        name="ReceiptStatus"
        component={ReceiptStatusScreen}
        options={{title: 'Receipt'}}
      />
      <Stack.Screen
        name="ReceiptSearch"
        component={ReceiptSearchScreen}
        options={{title: 'Receipts'}}
      />
      <Stack.Screen
        name="ReceiptEdit"
        component={ReceiptEditScreen}
        options={{title: 'Correct receipt'}}
      />
      <Stack.Screen
        name="Spending"
        component={SpendingScreen}
        options={{title: 'Spending'}}
      />
      <Stack.Screen
        name="PriceHistory"
        component={PriceHistoryScreen}
        options={{title: 'Price history'}}
      />
      <Stack.Screen
        name="CashOut"
        component={CashOutScreen}
        options={{title: 'Cash out'}}
      />
      <Stack.Screen
        name="PayoutDetail"
        component={PayoutDetailScreen}
        options={{title: 'Cash out'}}
      />
      <Stack.Screen
        name="Account"
        component={AccountScreen}
        options={{title: 'Account'}}
      />
      <Stack.Screen
        name="PayoutAccount"
        component={PayoutAccountScreen}
        options={{title: 'Payout account'}}
      />
      <Stack.Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={{title: 'Delete account'}}
      />
      <Stack.Screen
        name="Sync"
        component={SyncScreen}
        options={{title: 'Sync'}}
      />
      <Stack.Screen
        name="Settings"
        component={SettingsScreen}
        options={{title: 'Settings'}}
      />
      <Stack.Screen
        name="Allergens"
        component={AllergensScreen}
        options={{title: 'Allergen alerts'}}
      />
      <Stack.Screen
        name="About"
        component={AboutScreen}
        options={{title: 'About'}}
      />
      <Stack.Screen
        name="TicketList"
        component={TicketListScreen}
        options={{title: 'Support'}}
      />
      <Stack.Screen
        name="TicketForm"
        component={TicketFormScreen}
        options={{title: 'New ticket'}}
      />
      <Stack.Screen
        name="TicketDetail"
        component={TicketDetailScreen}
        options={{title: 'Ticket'}}
      />
    </Stack.Navigator>
  );
}
