import {
  formatCents,
  listSpendingParts,
  type MonthDetails,
  type SpendingPart,
} from '@cartpenny/domain';
import {Card, Divider} from '@rneui/themed';
import {useMemo, useState, type ReactElement} from 'react';
import AppText from '../../../components/AppText';
import DetailRow from '../../../components/DetailRow';
import LoadState from '../../../components/LoadState';
import {useAppStore} from '../../../context/RuntimeContext';
import type {CachedResponse} from '../../../queries/spending';
import CategoryChart from './CategoryChart';
import CategorySheet from './CategorySheet';

function CategoryBreakdown({details}: {details: MonthDetails}): ReactElement {
  const productCategories = useAppStore(
    'preferences',
    state => state.productCategories,
  );
  const parts = useMemo(
    () => listSpendingParts(details, productCategories),
    [details, productCategories],
  );
  const [openPartId, setOpenPartId] = useState<SpendingPart['id'] | null>(null);
  const openPart = parts.find(({id}) => id === openPartId);
  // Moving a category's last product closes its sheet for good.
  if (openPartId && !openPart) {
    setOpenPartId(null);
  }
  return details.receipts.length === 0 ? (
    <AppText color="secondaryText">
      No receipts in this month. Add one from Rewards to see where the money
      went.
    </AppText>
  ) : (
    <>
      <CategoryChart parts={parts} onSelect={setOpenPartId} />
      <Divider />
      <DetailRow label="Total" value={formatCents(details.totalCents)} />
      {openPart && (
        <CategorySheet part={openPart} onClose={() => setOpenPartId(null)} />
      )}
    </>
  );
}

export default function CategoryCard({
  data,
  sync,
}: CachedResponse<MonthDetails>): ReactElement {
  return (
    <Card>
      <AppText variant="title" role="heading">
        Where it went
      </AppText>
      {data ? (
        <CategoryBreakdown details={data} />
      ) : (
        <LoadState
          subject="this month"
          errorCode={sync.errorCode}
          onRetry={sync.refresh}
        />
      )}
    </Card>
  );
}
