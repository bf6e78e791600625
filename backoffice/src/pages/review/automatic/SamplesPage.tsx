import {formatCount} from '@cartpenny/domain';
import DoneIcon from '@mui/icons-material/TaskAlt';
import {Typography} from '@mui/material';
import {useState, type ReactElement} from 'react';
import EmptyState from '../../../components/EmptyState';
import PageHeader from '../../../components/PageHeader';
import QueryView from '../../../components/QueryView';
import {useReceiptQuery, useSamplesQuery} from '../reviewQueries';
import SampleReview from './SampleReview';

function Sample({
  receiptId,
  onSkip,
}: {
  receiptId: string;
  onSkip?(): void;
}): ReactElement {
  return (
    <QueryView query={useReceiptQuery(receiptId)}>
      {receipt => (
        <SampleReview key={receipt.id} receipt={receipt} onSkip={onSkip} />
      )}
    </QueryView>
  );
}

export default function SamplesPage(): ReactElement {
  const query = useSamplesQuery();
  const [skipCount, setSkipCount] = useState(0);
  return (
    <>
      <PageHeader title="Samples of automatic approvals">
        {query.data && (
          <Typography color="textSecondary">
            {formatCount(query.data.uncheckedCount, 'sample')} to check
          </Typography>
        )}
      </PageHeader>
      <QueryView query={query}>
        {({samples}) =>
          samples.length > 0 ? (
            <Sample
              receiptId={samples[skipCount % samples.length]!.receiptId}
              onSkip={
                samples.length > 1
                  ? () => setSkipCount(skipCount + 1)
                  : undefined
              }
            />
          ) : (
            <EmptyState
              Icon={DoneIcon}
              title="No samples to check"
              message="A share of automatic approvals appears here while their cash back is still pending."
            />
          )
        }
      </QueryView>
    </>
  );
}
