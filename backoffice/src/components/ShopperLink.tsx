import {Link} from '@mui/material';
import type {ReactNode} from 'react';
import {Link as RouterLink} from 'react-router';

interface ShopperLinkProps {
  id: string | null;
  /** Null for a deleted account, which has no record. */
  email: string | null;
  /** For a page with unsaved work. */
  opensNewTab?: boolean;
}

export default function ShopperLink({
  id,
  email,
  opensNewTab,
}: ShopperLinkProps): ReactNode {
  return email ? (
    <Link
      component={RouterLink}
      to={`/shoppers/${id}`}
      sx={{overflowWrap: 'anywhere'}}
      // Only a tab with an opener inherits the session.
      {...(opensNewTab && {
        target: '_blank',
        rel: 'opener',
        title: `Open ${email} in a new tab`,
      })}>
      {email}
    </Link>
  ) : (
    'Deleted account'
  );
}
