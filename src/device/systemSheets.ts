import type {DeviceServices} from '.';
import type {Unsubscribe} from './system';

/** A layer of the app that must not be on screen together with a system sheet. */
interface Overlay {
  /** Resolves when the layer has left the screen. */
  hide(): Promise<void> | void;
  /** Runs when the sheet has answered. */
  restore(): void;
}

const overlays = new Set<Overlay>();

export function registerOverlay(overlay: Overlay): Unsubscribe {
  overlays.add(overlay);
  return () => {
    overlays.delete(overlay);
  };
}

async function presentSheet<Result>(
  openSheet: () => Promise<Result>,
): Promise<Result> {
  const frontToBackOverlays = [...overlays].reverse();
  try {
    for (const overlay of frontToBackOverlays) {
      await overlay.hide();
    }
    return await openSheet();
  } finally {
    frontToBackOverlays.forEach(overlay => overlay.restore());
  }
}

/**
 * Makes each picker, share sheet and contact form wait until the app's overlays are gone. On iOS, a Modal
 * that closes under such a sheet dismisses the sheet instead of itself, and then blocks every touch.
 */
export function guardSystemSheets(device: DeviceServices): DeviceServices {
  const {contacts, documentPicker, imagePicker, share} = device;
  return {
    ...device,
    contacts: {
      addContact: contact => presentSheet(() => contacts.addContact(contact)),
    },
    documentPicker: {
      pickDocuments: count =>
        presentSheet(() => documentPicker.pickDocuments(count)),
    },
    imagePicker: {
      pickImages: count => presentSheet(() => imagePicker.pickImages(count)),
    },
    share: {
      shareText: text => presentSheet(() => share.shareText(text)),
      shareFile: file => presentSheet(() => share.shareFile(file)),
      shareLocalFile: (uri, description) =>
        presentSheet(() => share.shareLocalFile(uri, description)),
      removeSharedFiles: () => share.removeSharedFiles(),
    },
  };
}
