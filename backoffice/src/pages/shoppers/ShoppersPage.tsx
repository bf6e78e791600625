import type {ReactElement} from 'react';
import {useParams} from 'react-router';
import RecordPage from './RecordPage';
import SearchPage from './SearchPage';

export default function ShoppersPage(): ReactElement {
  const {'*': shopperId} = useParams();
  return shopperId ? (
    <RecordPage key={shopperId} shopperId={shopperId} />
  ) : (
    <SearchPage />
  );
}
