import {idSchema, type AuditEntry} from '@cartpenny/domain';
import {Link} from '@mui/material';
import {capitalize} from 'es-toolkit';
import type {ReactNode} from 'react';
import {Link as RouterLink} from 'react-router';
import ShopperLink from '../../components/ShopperLink';
import {getReceiptPath} from '../review/reviewQueries';

const PATH_BY_RESOURCE: Record<string, (id: string) => string> = {
  receipt: getReceiptPath,
  ticket: id => `/tickets/${id}`,
  payout: id => `/payouts?search=${id}`,
};

export default function AuditSubject({
  action,
  subjectId,
  subjectEmail,
}: AuditEntry): ReactNode {
  if (subjectEmail) {
    return <ShopperLink id={subjectId} email={subjectEmail} />;
  }
  const resourceName = action.split('.')[0]!;
  const getPath = PATH_BY_RESOURCE[resourceName];
  return getPath && idSchema.safeParse(subjectId).success ? (
    <Link
      component={RouterLink}
      to={getPath(subjectId)}
      title={subjectId}
      noWrap>
      {capitalize(resourceName)} {subjectId.slice(0, 8)}
    </Link>
  ) : (
    subjectId
  );
}
