import {
  getStateFromPath,
  type NavigationContainerRef,
  type PathConfigMap,
} from '@react-navigation/native';
import {useEffect} from 'react';
import {shallow} from 'zustand/shallow';
import {useDevice} from '../context/RuntimeContext';
import {useAction} from '../hooks/useAction';
import type {RootStackParamList} from './types';

const APP_URL_PREFIX = 'cartpenny://';

const LINKED_SCREENS: PathConfigMap<RootStackParamList> = {
  Tabs: {
    screens: {
      Scan: 'scan',
      Lists: 'lists',
      Offers: 'offers',
      Rewards: 'rewards',
      More: 'more',
    },
  },
  JoinList: 'invites/:token',
  ListDetail: 'lists/:listId',
  OfferDetail: 'offers/:offerId',
  ReceiptStatus: 'receipts/:receiptId',
  PayoutDetail: 'payouts/:payoutId',
  TicketDetail: 'tickets/:ticketId',
};

interface LinkedRoute {
  name: string;
  params?: object;
}

/** Returns the route that `url` names, or null. A link's query is ignored, so that it cannot set other parameters. */
export function parseAppUrl(url: string, apiUrl: string): LinkedRoute | null {
  const prefix = [APP_URL_PREFIX, `${apiUrl}/`].find(candidate =>
    url.startsWith(candidate),
  );
  const path =
    prefix && /^[\w/-]+(?=$|[?#])/.exec(url.slice(prefix.length))?.[0];
  const route = path
    ? getStateFromPath(path, {screens: LINKED_SCREENS})?.routes[0]
    : undefined;
  if (!route) {
    return null;
  }
  return {
    name: route.name,
    params: route.state ? {screen: route.state.routes[0]?.name} : route.params,
  };
}

function isSameRoute(route: LinkedRoute, otherRoute?: LinkedRoute): boolean {
  return (
    route.name === otherRoute?.name && shallow(route.params, otherRoute.params)
  );
}

/** Opens deep links and pressed notifications over the current screen, once the navigator is ready. */
export function useAppLinks(
  navigation: NavigationContainerRef<RootStackParamList>,
  isReady: boolean,
): void {
  const {http, links, notifications} = useDevice();
  const openUrl = useAction(
    async (urlRequest: string | Promise<string | null>) => {
      const url = await urlRequest;
      const route = url && parseAppUrl(url, http.apiUrl);
      // The press that launches the app can arrive both as the initial URL and as an event.
      if (route && !isSameRoute(route, navigation.getCurrentRoute())) {
        navigation.dispatch({
          type: route.name === 'Tabs' ? 'POP_TO' : 'PUSH',
          payload: route,
        });
      }
    },
  );

  useEffect(() => {
    const unsubscribers = (isReady ? [links, notifications] : []).map(
      source => {
        void openUrl(source.getInitialUrl());
        return source.subscribe(openUrl);
      },
    );
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [isReady, links, notifications, openUrl]);
}
