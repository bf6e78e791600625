import {useState, type ReactElement} from 'react';
import MenuRow from '../../../components/MenuRow';
import FavoriteRetailerSheet from '../../../components/retailers/FavoriteRetailerSheet';
import {useFavoriteRetailers} from '../../../components/retailers/useRetailers';

const MAX_NAME_COUNT = 3;

function describeRetailerNames(names: string[]): string {
  const text = names.slice(0, MAX_NAME_COUNT).join(', ');
  return names.length > MAX_NAME_COUNT
    ? `${text} and ${names.length - MAX_NAME_COUNT} more`
    : text;
}

export default function FavoriteRetailersRow(): ReactElement {
  const names = useFavoriteRetailers().map(({name}) => name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="storefront"
        title="My stores"
        subtitle={describeRetailerNames(names) || 'Choose where you shop'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FavoriteRetailerSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
