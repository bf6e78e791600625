import {
  listAllergenAlerts,
  type AllergenFacts,
  type AllergenId,
} from '@cartpenny/domain';
import {useMemo, type ReactElement} from 'react';
import StatusLabel from '../StatusLabel';
import {summarizeAlert} from './describeAlert';

interface AllergenFlagsProps {
  /** Null for an unknown product. */
  product: AllergenFacts | null;
  allergenIds: readonly AllergenId[];
}

/** The compact form of `AllergenAlerts`, for a row. Only "none listed" shows nothing. */
export default function AllergenFlags({
  product,
  allergenIds,
}: AllergenFlagsProps): ReactElement[] {
  const alerts = useMemo(
    () => listAllergenAlerts(product, allergenIds),
    [allergenIds, product],
  );
  return alerts
    .filter(({status}) => status !== 'none_listed')
    .map(alert => (
      <StatusLabel
        key={alert.status}
        title={summarizeAlert(alert)}
        tone={alert.isWarning ? 'error' : 'warning'}
        icon={alert.status === 'contains' ? 'report' : 'warning-amber'}
      />
    ));
}
