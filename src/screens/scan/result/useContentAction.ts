import {
  createActionUrl,
  createMapUrl,
  findTextTarget,
  type TextContent,
} from '@cartpenny/domain';
import {Platform} from 'react-native';
import {useDialogs} from '../../../context/DialogContext';
import {useDevice} from '../../../context/RuntimeContext';
import {useOpenUrl} from '../useOpenUrl';
import type {FieldContent} from './contentFields';
import {useCopyText} from './useCopyText';

interface ContentAction {
  title: string;
  runAction(): Promise<void>;
}

const URL_ACTION_TITLES = {phone: 'Call', email: 'Compose', sms: 'Message'};

/** Returns the main action for `content`. It asks for a permission only when it runs. */
export function useContentAction(
  content: FieldContent,
  onAdded?: () => void,
): ContentAction {
  const {calendar, contacts, permissions} = useDevice();
  const {requestConfirmation, showToast} = useDialogs();
  const copyText = useCopyText();
  const openUrl = useOpenUrl();

  async function obtainPermission(
    name: 'contacts' | 'calendar',
  ): Promise<boolean> {
    const status = await permissions.requestPermission(name);
    if (status === 'blocked') {
      const isConfirmed = await requestConfirmation({
        title: `Allow access to your ${name}`,
        message: `To add this to your ${name}, turn on access for Cartpenny in Settings.`,
        confirmLabel: 'Open settings',
      });
      if (isConfirmed) {
        await permissions.openSettings();
      }
    } else if (status !== 'granted') {
      showToast(`Not added. Cartpenny has no access to your ${name}.`);
    }
    return status === 'granted';
  }

  function reportAddedContact(note: string | undefined): void {
    // The app lacks the entitlement that iOS requires to write a contact's note.
    if (note && Platform.OS === 'ios') {
      showToast('Added to your contacts, without the note', {
        label: 'Copy note',
        onPress: () => copyText(note),
      });
    } else {
      showToast('Added to your contacts');
    }
  }

  function createTextAction(textContent: TextContent): ContentAction {
    const target = findTextTarget(textContent);
    if (target?.kind === 'location') {
      return {
        title: 'Open map',
        runAction: () => openUrl(createMapUrl(target, Platform.OS)),
      };
    }
    // A web link opens only through `useLinkAction`, after its check.
    const url = target?.kind !== 'link' && target?.url;
    return url
      ? {
          title:
            target.kind === 'passkey' ? 'Use passkey' : 'Open authenticator',
          runAction: () => openUrl(url),
        }
      : {title: 'Copy', runAction: () => copyText(textContent.text)};
  }

  switch (content.contentType) {
    case 'contact':
      return {
        title: 'Add to contacts',
        async runAction() {
          if (
            (await obtainPermission('contacts')) &&
            (await contacts.addContact(content))
          ) {
            onAdded?.();
            reportAddedContact(content.note);
          }
        },
      };
    case 'event':
      return {
        title: 'Add event',
        async runAction() {
          if (await obtainPermission('calendar')) {
            await calendar.addEvent(content);
            onAdded?.();
            showToast('Added to your calendar');
          }
        },
      };
    case 'wifi':
      return {
        title: content.password ? 'Copy password' : 'Copy name',
        runAction: () => copyText(content.password || content.ssid),
      };
    case 'text':
      return createTextAction(content);
    default:
      return {
        title: URL_ACTION_TITLES[content.contentType],
        runAction: () => openUrl(createActionUrl(content)),
      };
  }
}
