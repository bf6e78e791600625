import type {WebLink} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import LinkDetails from '../result/LinkDetails';
import {useLinkAction} from '../result/useLinkAction';

interface ProductLinkCardProps {
  scanId: string;
  link: WebLink;
}

/** The web page of a code that is both a product number and a link. */
export default function ProductLinkCard({
  scanId,
  link,
}: ProductLinkCardProps): ReactElement {
  const {check, buttonProps} = useLinkAction(scanId, link);
  return (
    <Card>
      <AppText color="secondaryText">This code is also a link</AppText>
      <LinkDetails link={link} check={check} />
      <AppButton {...buttonProps} type="outline" />
    </Card>
  );
}
