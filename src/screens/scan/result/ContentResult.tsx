import type {ReactElement} from 'react';
import {useExclusiveAction} from '../../../hooks/useAction';
import type {Scan} from '../../../stores/scanStore';
import {listContentFields, type FieldContent} from './contentFields';
import FieldRow from './FieldRow';
import ResultLayout from './ResultLayout';
import {useContentAction} from './useContentAction';

interface ContentResultProps {
  scan: Scan;
  content: FieldContent;
}

export default function ContentResult({
  scan,
  content,
}: ContentResultProps): ReactElement {
  const {title, runAction} = useContentAction(content);
  const [onPress, isLoading] = useExclusiveAction(runAction);
  return (
    <ResultLayout scan={scan} mainAction={{title, onPress, isLoading}}>
      {listContentFields(content).map((field, index) => (
        <FieldRow key={index} {...field} />
      ))}
    </ResultLayout>
  );
}
