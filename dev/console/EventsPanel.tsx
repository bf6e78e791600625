import {Button, List, ListItem, ListItemText} from '@mui/material';
import {useSyncExternalStore, type ReactElement, type ReactNode} from 'react';
import type {SharedFile} from '../../src/device';
import type {DeviceControls} from '../browser/deviceControls';
import type {DeviceEvent} from '../fakes/device/deviceState';
import {CopyButton} from './controls';
import {Hint, Panel} from './Panel';

function createDataUrl({mimeType, encoding, content}: SharedFile): string {
  return encoding === 'base64'
    ? `data:${mimeType};base64,${content}`
    : `data:${mimeType},${encodeURIComponent(content)}`;
}

function describeEvent(
  event: DeviceEvent,
  device: DeviceControls,
): [title: string, detail: string, action?: ReactNode] {
  switch (event.type) {
    case 'urlOpened':
      return [
        'Opened a link',
        event.url,
        <CopyButton text={event.url} label="Copy" />,
      ];
    case 'textShared': {
      const url = /\w+:\/\/\S+/.exec(event.text)?.[0];
      return [
        'Shared text',
        event.text,
        url && <CopyButton text={url} label="Copy link" />,
      ];
    }
    case 'fileShared':
      return [
        'Shared a file',
        event.file.fileName,
        <Button href={createDataUrl(event.file)} download={event.file.fileName}>
          Save
        </Button>,
      ];
    case 'textCopied':
      return ['Copied text', event.text];
    case 'contactAdded':
      return [
        'Added a contact',
        Object.values(event.contact).flat().filter(Boolean).join(', '),
      ];
    case 'calendarEventAdded':
      return [
        'Added a calendar event',
        `${event.event.title ?? 'Untitled'}, ${event.event.start} to ${event.event.end}`,
      ];
    case 'notificationShown': {
      const {id, title, body} = event.message;
      const isDisplayed = device
        .getState()
        .displayedNotifications.includes(event.message);
      return [
        `Notification: ${title}`,
        body,
        isDisplayed && (
          <Button onClick={() => device.pressNotification(id)}>Press</Button>
        ),
      ];
    }
    case 'permissionRequested':
      return ['Asked for a permission', event.name];
    case 'settingsOpened':
      return [
        'Opened system settings',
        'Change permissions in the phone’s panel.',
      ];
  }
}

export function EventsPanel({device}: {device: DeviceControls}): ReactElement {
  const {events} = useSyncExternalStore(device.subscribe, device.getState);
  const items = events.map((event, index) => {
    const [title, detail, action] = describeEvent(event, device);
    return (
      <ListItem
        key={index}
        disablePadding
        sx={{gap: 1, overflowWrap: 'anywhere'}}>
        <ListItemText primary={title} secondary={detail} />
        {action}
      </ListItem>
    );
  });
  return (
    <Panel title="Device events">
      {items.length === 0 ? (
        <Hint>
          Opened links, shares, contacts, calendar events and notifications
          appear here.
        </Hint>
      ) : (
        <List dense disablePadding sx={{maxHeight: 280, overflowY: 'auto'}}>
          {items.reverse()}
        </List>
      )}
    </Panel>
  );
}
