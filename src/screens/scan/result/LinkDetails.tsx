import type {WebLink} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import type {LinkCheck} from '../../../queries/scans';
import FieldRow from './FieldRow';
import SafetyBadge from './SafetyBadge';

interface LinkDetailsProps {
  link: WebLink;
  check: LinkCheck;
}

export default function LinkDetails({
  link: {url, host},
  check: {verdict, repeatCheck},
}: LinkDetailsProps): ReactElement {
  return (
    <>
      <AppText variant="headline" role="heading" selectable>
        {host}
      </AppText>
      <SafetyBadge verdict={verdict} />
      {verdict === 'unknown' && (
        <AppButton
          type="outline"
          title="Check again"
          icon="refresh"
          onPress={repeatCheck}
        />
      )}
      <FieldRow label="Full address" value={url} />
    </>
  );
}
