import {listAllergenAlerts, type AllergenId} from '@cartpenny/domain';
import {uniq} from 'es-toolkit/array/uniq';
import {useMemo, type ReactElement} from 'react';
import {useSavedProducts} from '../../queries/lists';
import {describeAlert} from '../allergens/describeAlert';
import StatusLabel from '../StatusLabel';

interface AllergenLabelsProps {
  /** Checked in place of the products if none of them is saved. */
  name: string;
  gtins: string[];
  allergenIds: AllergenId[];
}

/** One line per warning about an item or an offer's products. It never says that an allergen is absent. */
export default function AllergenLabels({
  name,
  gtins,
  allergenIds,
}: AllergenLabelsProps): ReactElement[] {
  const products = useSavedProducts(gtins);
  const titles = useMemo(() => {
    const nameFacts = {name, ingredients: null, allergens: [], traces: []};
    const alerts = (products?.length ? products : [nameFacts]).flatMap(facts =>
      listAllergenAlerts(facts, allergenIds),
    );
    return uniq(alerts.filter(alert => alert.isWarning).map(describeAlert));
  }, [allergenIds, name, products]);
  return titles.map(title => (
    <StatusLabel key={title} title={title} tone="error" icon="warning-amber" />
  ));
}
