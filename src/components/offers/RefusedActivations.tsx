import {groupBy} from 'es-toolkit/array/groupBy';
import type {ReactElement} from 'react';
import {useServices} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';
import {useRefusedActivations} from '../../queries/offers';
import {describeRefusedActivation} from '../../hooks/useOfferActivation';
import Notice from '../Notice';

/** Says which activations the server refused, until the shopper dismisses them. */
export default function RefusedActivations(): ReactElement[] {
  const {outbox} = useServices();
  const dismissEntries = useAction((ids: string[]) =>
    Promise.all(ids.map(id => outbox.dismissEntry(id))),
  );
  const entriesByMessage = groupBy(
    useRefusedActivations(),
    describeRefusedActivation,
  );
  return Object.entries(entriesByMessage).map(([message, entries]) => (
    <Notice
      key={message}
      tone="warning"
      message={message}
      action={{
        label: 'Dismiss',
        onPress: () => dismissEntries(entries.map(({id}) => id)),
      }}
    />
  ));
}
