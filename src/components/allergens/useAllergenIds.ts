import {selectAllergenIds, type AllergenId} from '@cartpenny/domain';
import {useMemo} from 'react';
import {useAppStore} from '../../context/RuntimeContext';

export function useAllergenIds(): AllergenId[] {
  const names = useAppStore('settings', state => state.allergenIds);
  return useMemo(() => selectAllergenIds(names), [names]);
}
