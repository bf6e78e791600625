import {
  getScanKind,
  isStoreLabel,
  type ScanContent,
  type ScanKind,
} from '@cartpenny/domain';
import type {IconName} from '../../components/AppIcon';

export interface ContentAppearance {
  label: string;
  icon: IconName;
}

const APPEARANCES_BY_KIND: Record<ScanKind, ContentAppearance> = {
  url: {label: 'Link', icon: 'link'},
  contact: {label: 'Contact', icon: 'person'},
  phone: {label: 'Phone number', icon: 'call'},
  email: {label: 'E-mail', icon: 'mail'},
  sms: {label: 'Text message', icon: 'sms'},
  event: {label: 'Event', icon: 'event'},
  wifi: {label: 'Wi-Fi network', icon: 'wifi'},
  text: {label: 'Text', icon: 'notes'},
  product: {label: 'Product', icon: 'shopping-basket'},
  link: {label: 'Text with a link', icon: 'link'},
  location: {label: 'Location', icon: 'place'},
  authenticator: {label: 'Authenticator setup', icon: 'lock'},
  passkey: {label: 'Passkey sign-in', icon: 'key'},
  secret: {label: 'Private code', icon: 'lock'},
};

export function getContentAppearance(content: ScanContent): ContentAppearance {
  return content.contentType === 'product' && isStoreLabel(content.gtin)
    ? {label: 'Store label', icon: 'scale'}
    : APPEARANCES_BY_KIND[getScanKind(content)];
}
