import {
  formatCents,
  formatCount,
  getConfirmationKey,
  MAX_ITEM_QUANTITY,
  type Checkout,
  type CheckoutLine,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {useUndoToast} from '../../../components/lists/useUndoToast';
import {useAppStore} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import type {ActivateOffers} from '../../../hooks/useOfferActivation';
import type {ActionLineProps} from './ActionLine';

/** Returns what the shopper can still do before paying, each with its one-tap fix. */
export function useCheckoutActions(
  listId: string,
  {lines, inactiveCents}: Checkout,
  activateOffers: ActivateOffers,
): (ActionLineProps & {id: string})[] {
  const navigation = useNavigation();
  const showUndoToast = useUndoToast();
  const updateItem = useAppStore('lists', state => state.updateItem);
  const addConfirmations = useAction(
    useAppStore('trip', state => state.addConfirmations),
  );
  const removeConfirmations = useAction(
    useAppStore('trip', state => state.removeConfirmations),
  );

  // The item is unchecked, because the extra units are not in the cart yet.
  const addMissingUnits = useAction(
    async ({items, missingCount}: CheckoutLine) => {
      const {id, text, quantity, scanCount} =
        items.find(item => !item.checked) ?? items[0]!;
      const nextQuantity = Math.min(quantity + missingCount, MAX_ITEM_QUANTITY);
      showUndoToast(
        `${text} ×${nextQuantity} is on your list`,
        await updateItem(listId, id, {
          quantity: nextQuantity,
          checked: false,
          scanCount,
        }),
      );
    },
  );

  function describeLine(line: CheckoutLine): ActionLineProps | null {
    const {offer, status, items, missingCount, isActivated} = line;
    const amountText = formatCents(line.amountCents);
    const onOpen = (): void =>
      navigation.navigate('OfferDetail', {offerId: offer.id});
    const offerProps = {detail: offer.title, onOpen};
    const confirmationKeys = items
      .filter(item => item.checked)
      .map(item => getConfirmationKey(offer, item));
    if (status === 'below_minimum') {
      return {
        ...offerProps,
        tone: 'info',
        icon: 'add-shopping-cart',
        title: `Buy ${missingCount} more ${items[0]!.text} for ${amountText}`,
        action: {
          label: `Add ${missingCount}`,
          onPress: () => addMissingUnits(line),
        },
      };
    }
    if (status === 'unconfirmed') {
      return {
        ...offerProps,
        tone: 'info',
        icon: 'help-outline',
        title: `${amountText} if you picked this one`,
        action: {
          label: 'I did',
          async onPress() {
            await addConfirmations(confirmationKeys);
            // A register coupon's line has Show code in place of Undo.
            if (!offer.cashBack) {
              showUndoToast(`Picked ${offer.title}`, {
                undo: () => removeConfirmations(confirmationKeys),
              });
            }
          },
        },
      };
    }
    if (status === 'in_cart' && isActivated && !offer.cashBack) {
      return {
        detail: offer.title,
        tone: 'success',
        icon: 'confirmation-number',
        title: `${amountText} off at the register`,
        action: {label: 'Show code', onPress: onOpen},
      };
    }
    return line.isConfirmed
      ? {
          ...offerProps,
          tone: 'success',
          title: `${amountText} for the one you picked`,
          action: {
            label: 'Undo',
            onPress: () => removeConfirmations(confirmationKeys),
          },
        }
      : null;
  }

  const actions = lines.flatMap(line => {
    const action = describeLine(line);
    return action ? {...action, id: line.offer.id} : [];
  });
  const inactiveLines = lines.filter(({isActivated}) => !isActivated);
  if (inactiveLines.length > 0) {
    const itemTexts = new Set(inactiveLines.map(({items}) => items[0]!.text));
    actions.unshift({
      id: 'activation',
      tone: 'warning',
      title: `${formatCount(inactiveLines.length, 'offer')} not activated`,
      detail: `${inactiveCents > 0 ? `Up to ${formatCents(inactiveCents)} on` : 'For'} ${[...itemTexts].join(', ')}`,
      action: {
        label: 'Activate',
        isPrimary: true,
        onPress: () => activateOffers(inactiveLines.map(({offer}) => offer)),
      },
    });
  }
  return actions;
}
