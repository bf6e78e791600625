import type {
  CalendarEventInput,
  CalendarService,
  ClipboardService,
  ContactInput,
  ContactService,
  LinkService,
  SharedFile,
  ShareService,
} from '../../../src/device';
import {Emitter} from '../../../src/utils/emitter';
import {
  assertPermission,
  getEvents,
  recordEvent,
  type DeviceStore,
} from './deviceState';

export interface FakeActionServices {
  contacts: ContactService & {readonly addedContacts: ContactInput[]};
  calendar: CalendarService & {readonly addedEvents: CalendarEventInput[]};
  clipboard: ClipboardService;
  share: ShareService & {
    readonly sharedTexts: string[];
    readonly sharedFiles: SharedFile[];
  };
  links: LinkService & {
    readonly openedUrls: string[];
    /** Delivers a deep link to the running app. */
    receiveUrl(url: string): void;
  };
}

export function createFakeActionServices(
  store: DeviceStore,
  initialUrl: string | null,
): FakeActionServices {
  const deepLinks = new Emitter<string>();
  return {
    contacts: {
      async addContact(contact) {
        assertPermission(store, 'contacts');
        recordEvent(store, {type: 'contactAdded', contact});
        return true;
      },
      get addedContacts() {
        return getEvents(store, 'contactAdded').map(({contact}) => contact);
      },
    },
    calendar: {
      async addEvent(event) {
        assertPermission(store, 'calendar');
        recordEvent(store, {type: 'calendarEventAdded', event});
      },
      get addedEvents() {
        return getEvents(store, 'calendarEventAdded').map(({event}) => event);
      },
    },
    clipboard: {
      copyText: async text => recordEvent(store, {type: 'textCopied', text}),
      readText: async () => getEvents(store, 'textCopied').at(-1)?.text ?? '',
    },
    share: {
      shareText: async text => recordEvent(store, {type: 'textShared', text}),
      shareFile: async file => recordEvent(store, {type: 'fileShared', file}),
      get sharedTexts() {
        return getEvents(store, 'textShared').map(({text}) => text);
      },
      get sharedFiles() {
        return getEvents(store, 'fileShared').map(({file}) => file);
      },
    },
    links: {
      openUrl: async url => recordEvent(store, {type: 'urlOpened', url}),
      getInitialUrl: async () => initialUrl,
      subscribe: deepLinks.subscribe,
      receiveUrl: deepLinks.emit,
      get openedUrls() {
        return getEvents(store, 'urlOpened').map(({url}) => url);
      },
    },
  };
}
