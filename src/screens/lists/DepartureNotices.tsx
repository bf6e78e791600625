import type {ReactElement} from 'react';
import Notice from '../../components/Notice';
import {useAppStore} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';

export default function DepartureNotices(): ReactElement[] {
  const notices = useAppStore('lists', state => state.departureNotices);
  const dismissNotice = useAction(
    useAppStore('lists', state => state.dismissNotice),
  );
  return notices
    .filter(({isDismissed}) => !isDismissed)
    .map(({id, title, reason}) => (
      <Notice
        key={id}
        tone="info"
        icon={reason === 'deleted' ? 'playlist-remove' : 'person-remove'}
        message={`${title}${reason === 'deleted' ? ' by its owner' : ''}.`}
        action={{label: 'Got it', onPress: () => dismissNotice(id)}}
      />
    ));
}
