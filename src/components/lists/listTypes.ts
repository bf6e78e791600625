import type {ListType} from '@cartpenny/domain';
import type {IconName} from '../AppIcon';

export const LIST_TYPE_APPEARANCES: Record<
  ListType,
  {title: string; icon: IconName; exampleName: string}
> = {
  grocery: {title: 'Grocery', icon: 'shopping-cart', exampleName: 'Groceries'},
  event: {title: 'Event', icon: 'celebration', exampleName: 'Birthday party'},
  essentials: {title: 'Essentials', icon: 'home', exampleName: 'Household'},
};
