import {findScanLink, isLoyaltyCard} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import type {Scan} from '../../stores/scanStore';
import ProductView from './product/ProductView';
import ContentResult from './result/ContentResult';
import LinkResult from './result/LinkResult';

export default function ScanDetails({scan}: {scan: Scan}): ReactElement {
  const {content} = scan;
  if (content.contentType === 'product') {
    // Many loyalty cards have a valid UPC.
    return isLoyaltyCard(scan) ? (
      <ContentResult
        scan={scan}
        content={{contentType: 'text', text: scan.rawValue}}
      />
    ) : (
      <ProductView gtin={content.gtin} scan={scan} />
    );
  }
  if (content.contentType === 'url') {
    return <LinkResult scan={scan} link={content} />;
  }
  const link = findScanLink(content);
  return link ? (
    <LinkResult scan={scan} link={link} />
  ) : (
    <ContentResult scan={scan} content={content} />
  );
}
