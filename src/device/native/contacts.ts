import Contacts from 'react-native-contacts';
import type {ContactService} from '../actions';

const EMPTY_ADDRESS = {
  pobox: '',
  neighborhood: '',
  city: '',
  region: '',
  state: '',
  postCode: '',
  country: '',
};

export const contacts: ContactService = {
  async addContact({name = '', ...contact}) {
    const nameParts = name.trim().split(/\s+/);
    const familyName = nameParts.length > 1 ? nameParts.pop() : '';
    const savedContact = await Contacts.openContactForm({
      displayName: name,
      givenName: nameParts.join(' '),
      middleName: '',
      familyName,
      company: contact.organization ?? '',
      jobTitle: contact.jobTitle ?? '',
      // On iOS the library reads `note` only after iosEnableNotesUsage, which needs an entitlement from Apple.
      note: contact.note,
      phoneNumbers: contact.phones.map((number, index) => ({
        label: contact.phoneTypes[index] ?? 'main',
        number,
      })),
      birthday: contact.birthday,
      emailAddresses: contact.emails.map(email => ({label: 'other', email})),
      urlAddresses: contact.urls.map(url => ({label: 'homepage', url})),
      postalAddresses: contact.addresses.map(address => ({
        ...EMPTY_ADDRESS,
        label: 'other',
        street: address,
        formattedAddress: address,
      })),
    });
    return Boolean(savedContact);
  },
};
