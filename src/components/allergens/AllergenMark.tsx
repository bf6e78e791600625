import type {ReactElement} from 'react';
import {usePalette} from '../../context/theme';
import AppText from '../AppText';

/** Highlights an ingredient word inside running text. */
export default function AllergenMark({text}: {text: string}): ReactElement {
  return (
    <AppText
      variant="label"
      color="onWarningFill"
      testID="allergen-mark"
      style={{backgroundColor: usePalette().warningFill}}>
      {`\u202f${text}\u202f`}
    </AppText>
  );
}
