import {
  formatBrand,
  REPORT_GROUP_LABELS,
  type BrandReportQuery,
  type BrandReportRow,
  type OfferFigures,
} from '@cartpenny/domain';
import {Link} from '@mui/material';
import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {Link as RouterLink} from 'react-router';
import type {TableColumn} from '../../components/DataTable';
import OfferLabel from './OfferLabel';
import {
  createCostColumns,
  createCountColumn,
  formatPeriod,
} from './reportFormats';

type Column = TableColumn<BrandReportRow>;

function renderReportLink(
  label: string,
  query: BrandReportQuery,
): ReactElement {
  const searchParams = new URLSearchParams(
    Object.entries(query).filter(([, value]) => value !== undefined),
  );
  return (
    <Link component={RouterLink} to={{search: searchParams.toString()}}>
      {label}
    </Link>
  );
}

/** A brand links to its offers, and an offer to its retailers. */
function createGroupColumns(query: BrandReportQuery): Column[] {
  const heading = REPORT_GROUP_LABELS[query.groupBy];
  const brandColumn: Column = {
    heading: 'Brand',
    renderCell: row => formatBrand(row.brand!),
    getSortValue: row => row.brand!.toLowerCase(),
  };
  switch (query.groupBy) {
    case 'brand':
      return [
        {
          ...brandColumn,
          renderCell: row =>
            renderReportLink(formatBrand(row.brand!), {
              ...query,
              groupBy: 'offer',
              brand: row.brand!,
            }),
        },
      ];
    case 'offer':
      return [
        {
          heading,
          renderCell: row => (
            <OfferLabel offerId={row.offerId!}>
              {renderReportLink(row.offerTitle!, {
                ...query,
                groupBy: 'retailer',
                brand: row.brand!,
                offerId: row.offerId!,
              })}
            </OfferLabel>
          ),
          getSortValue: row => row.offerTitle!.toLowerCase(),
        },
        brandColumn,
      ];
    case 'retailer':
      return [
        {
          heading,
          renderCell: row => row.retailerName,
          getSortValue: row => row.retailerName!.toLowerCase(),
        },
      ];
    default:
      return [
        {
          heading,
          renderCell: row => formatPeriod(row.periodId!),
          getSortValue: row => row.periodId!,
        },
      ];
  }
}

export function createBrandReportColumns(
  query: BrandReportQuery,
  total: OfferFigures,
): Column[] {
  const [firstColumn, ...otherColumns] = createGroupColumns(query);
  return compact<Column | false>([
    {...firstColumn!, total: 'Total'},
    ...otherColumns,
    total.activationCount !== null &&
      createCountColumn('Activations', 'activationCount', total),
    ...createCostColumns(total),
  ]);
}
