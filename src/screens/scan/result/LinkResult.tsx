import type {WebLink} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import type {Scan} from '../../../stores/scanStore';
import FieldRow from './FieldRow';
import LinkDetails from './LinkDetails';
import ResultLayout from './ResultLayout';
import {useLinkAction} from './useLinkAction';

interface LinkResultProps {
  scan: Scan;
  link: WebLink;
}

export default function LinkResult({
  scan,
  link,
}: LinkResultProps): ReactElement {
  const {check, buttonProps} = useLinkAction(scan.id, link);
  return (
    <ResultLayout scan={scan} mainAction={buttonProps}>
      <LinkDetails link={link} check={check} />
      {scan.content.contentType === 'text' && (
        <FieldRow label="Content" value={scan.content.text} />
      )}
    </ResultLayout>
  );
}
