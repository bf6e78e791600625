import {useHotkeys} from 'react-hotkeys-hook';

/** An open menu takes typed letters too. */
const TEXT_FIELD_SELECTOR =
  'input:not([type=checkbox]), textarea, [role=listbox], [role=option]';

interface ShortcutOptions {
  isEnabled?: boolean;
  /** False by default, so that a held key cannot decide the next receipt too. */
  isRepeatable?: boolean;
  isInDialog?: boolean;
}

/** Binds `keys` while no text field has the focus. Letters follow the keyboard layout; other keys, their position. */
export function useShortcut(
  keys: string,
  onPress: () => void,
  {isEnabled = true, isRepeatable, isInDialog = false}: ShortcutOptions = {},
): void {
  useHotkeys(keys, () => onPress(), {
    enabled: isEnabled,
    useKey: /^[a-z]$/i.test(keys),
    preventDefault: true,
    enableOnFormTags: true,
    ignoreEventWhen: ({repeat, target}) =>
      (repeat && !isRepeatable) ||
      (target instanceof Element && target.matches(TEXT_FIELD_SELECTOR)) ||
      isInDialog !== (document.querySelector('[role=dialog]') !== null),
  });
}
