import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {TemporaryDocument} from '../device';

export type TabParamList = {
  Scan: undefined;
  Lists: undefined;
  Offers: {section?: 'offers' | 'circulars' | 'stores'} | undefined;
  Rewards: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `purpose` completes "Sign in to …". */
  SignIn: {purpose?: string} | undefined;
  Region: undefined;

  ScanResult: {scanId: string};
  ProductDetail: {barcode: string; scanId?: string};
  History: undefined;

  ListDetail: {listId: string};
  ListCoupons: {listId: string};
  ListPrices: {listId: string};
  ListMembers: {listId: string};
  ListInvite: {listId: string};
  JoinList: {token: string};
  AisleScan: {listId: string};

  OfferDetail: {offerId: string};
  Circular: {retailerId: string};
  /** A null `retailerId` shows the cards of no listed retailer. `pageId` is the scan or offer to show first. */
  Checkout: {retailerId?: string | null; pageId?: string} | undefined;

  /** `receiptId` reopens a draft. */
  ReceiptCapture:
    | {
        receiptId?: string;
        retailerId?: string;
        retakenReceiptId?: string;
        sharedFiles?: TemporaryDocument[];
      }
    | undefined;
  ReceiptStatus: {receiptId: string};
  ReceiptSearch: undefined;
  ReceiptEdit: {receiptId: string};
  Spending: {month: string} | undefined;
  PriceHistory: {description: string; itemCode: string | null};
  CashOut: undefined;
  PayoutDetail: {payoutId: string};

  Account: undefined;
  PayoutAccount: undefined;
  DeleteAccount: undefined;
  Sync: undefined;
  Settings: undefined;
  Allergens: undefined;
  About: undefined;
  TicketList: undefined;
  TicketForm: {receiptId?: string; payoutId?: string} | undefined;
  TicketDetail: {ticketId: string};
};

export type StackScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<RootStackParamList>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
