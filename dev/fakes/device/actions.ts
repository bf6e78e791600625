import type {DeviceServices, LinkService} from '../../../src/device';
import {Emitter} from '../../../src/utils/emitter';
import {
  assertPermission,
  getEvents,
  recordEvent,
  type DeviceStore,
} from './deviceState';
import {assertNoModal} from './modalRule';

export interface FakeActionServices extends Pick<
  DeviceServices,
  'contacts' | 'calendar' | 'clipboard' | 'share'
> {
  links: LinkService & {
    /** Delivers a deep link to the running app. */
    receiveUrl(url: string): void;
  };
}

export function createFakeActionServices(
  store: DeviceStore,
  initialUrl: string | null = null,
): FakeActionServices {
  const deepLinks = new Emitter<string>();
  return {
    contacts: {
      async addContact(contact) {
        assertNoModal('addContact');
        assertPermission(store, 'contacts');
        recordEvent(store, {type: 'contactAdded', contact});
        return true;
      },
    },
    calendar: {
      async addEvent(event) {
        assertPermission(store, 'calendar');
        recordEvent(store, {type: 'calendarEventAdded', event});
      },
    },
    clipboard: {
      copyText: async text => recordEvent(store, {type: 'textCopied', text}),
      readText: async () => getEvents(store, 'textCopied').at(-1)?.text ?? '',
    },
    share: {
      async shareText(text) {
        assertNoModal('shareText');
        recordEvent(store, {type: 'textShared', text});
      },
      async shareFile(file) {
        assertNoModal('shareFile');
        recordEvent(store, {type: 'fileShared', file});
      },
      async shareLocalFile(uri, description) {
        assertNoModal('shareLocalFile');
        const content = await (await fetch(uri)).text();
        recordEvent(store, {
          type: 'fileShared',
          file: {...description, content, encoding: 'utf8'},
        });
      },
      removeSharedFiles: async () =>
        store.setState(({events}) => ({
          events: events.filter(({type}) => type !== 'fileShared'),
        })),
    },
    links: {
      openUrl: async url => recordEvent(store, {type: 'urlOpened', url}),
      getInitialUrl: async () => initialUrl,
      subscribe: deepLinks.subscribe,
      receiveUrl: deepLinks.emit,
    },
  };
}
