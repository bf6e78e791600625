import {
  formatCents,
  formatDate,
  formatDateTime,
  type ImageRegion,
  type StaffReceipt,
} from '@cartpenny/domain';
import {Card, Stack, Typography} from '@mui/material';
import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import ShopperLink from '../../../components/ShopperLink';
import ShortcutButton from '../shortcuts/ShortcutButton';
import SourceLabel from '../SourceLabel';
import StatusLabel from '../StatusLabel';
import ImageViewer from './ImageViewer';

interface PhotoCardProps {
  title: string;
  sender: ReactNode;
  details: string[];
  status?: ReactNode;
  borderColor?: string;
}

function PhotoCard({
  title,
  sender,
  details,
  status,
  borderColor,
  children,
}: PropsWithChildren<PhotoCardProps>): ReactElement {
  return (
    <Card
      component="section"
      aria-label={title}
      sx={{display: 'flex', flexDirection: 'column', flex: 1, borderColor}}>
      <Stack sx={{px: 1.5, py: 1}}>
        <Stack
          direction="row"
          sx={{
            justifyContent: 'space-between',
            alignItems: 'center',
            flexWrap: 'wrap',
            minHeight: 30,
          }}>
          <Typography variant="h2">{title}</Typography>
          {status}
        </Stack>
        <Typography variant="body2" color="textSecondary" noWrap>
          {sender}
        </Typography>
        {details.map(detail => (
          <Typography
            key={detail}
            variant="body2"
            color="textSecondary"
            title={detail}
            noWrap>
            {detail}
          </Typography>
        ))}
      </Stack>
      {children}
    </Card>
  );
}

interface PhotoPanelProps {
  receipt: StaffReceipt;
  highlight?: ImageRegion | null;
  isInDialog?: boolean;
}

/** Shows the receipt, with each suspected duplicate in turn beside it. */
export default function PhotoPanel({
  receipt,
  highlight,
  isInDialog,
}: PhotoPanelProps): ReactElement {
  const {
    shopper,
    evidence: {duplicates},
  } = receipt;
  const [stepCount, setStepCount] = useState(0);
  const duplicateIndex = stepCount % duplicates.length;
  const duplicate = duplicates[duplicateIndex];
  return (
    <Stack direction="row" spacing={1} sx={{minHeight: 0}}>
      <PhotoCard
        title="This receipt"
        status={<SourceLabel receipt={receipt} />}
        sender={<ShopperLink {...shopper} opensNewTab />}
        details={[
          `Sent ${formatDateTime(receipt.submittedAt)}`,
          `Joined ${formatDate(shopper.createdAt)}`,
        ]}>
        <ImageViewer
          label="Receipt"
          images={receipt.images}
          highlight={highlight}
          hasShortcuts={!isInDialog}
        />
      </PhotoCard>
      {duplicate && (
        <PhotoCard
          title="Possible duplicate"
          borderColor="warning.main"
          status={<StatusLabel status={duplicate.status} />}
          sender={
            duplicate.isSameShopper ? (
              'Same shopper'
            ) : (
              <span title={duplicate.shopperEmail}>
                {duplicate.shopperEmail}
              </span>
            )
          }
          details={[
            `Sent ${formatDateTime(duplicate.submittedAt)}`,
            `${duplicate.totalCents === null ? 'Bought' : formatCents(duplicate.totalCents)} on ${formatDate(duplicate.purchaseDate)}`,
          ]}>
          <ImageViewer
            key={duplicate.id}
            label="Possible duplicate"
            images={duplicate.images}
          />
          {duplicates.length > 1 && (
            <ShortcutButton
              shortcut="C"
              isInDialog={isInDialog}
              onClick={() => setStepCount(stepCount + 1)}>
              Compare next ({duplicateIndex + 1} of {duplicates.length})
            </ShortcutButton>
          )}
        </PhotoCard>
      )}
    </Stack>
  );
}
