import {
  getGroupInterval,
  getMonthRange,
  type BrandReport,
  type BrandStatement,
  type BrandStatementQuery,
  type DateRangeQuery,
  type OfferFigures,
} from '@cartpenny/domain';
import {sumBy} from 'es-toolkit';
import type {ServerContext} from '../../context';
import {
  hasActivations,
  sumOfferFigures,
  type FigureQuery,
} from './brandRepository';
import {getReportingDate, resolveRange} from './reportRange';

export async function getBrandReport(
  context: ServerContext,
  query: FigureQuery & DateRangeQuery,
): Promise<BrandReport> {
  const range = resolveRange(context, query, getGroupInterval(query.groupBy));
  const rows = await sumOfferFigures(context.database, range, query);
  const sumFigure = (name: keyof OfferFigures): number =>
    sumBy(rows, row => row[name] ?? 0);
  return {
    ...range,
    rows,
    total: {
      activationCount: hasActivations(query)
        ? sumFigure('activationCount')
        : null,
      redemptionCount: sumFigure('redemptionCount'),
      creditedCents: sumFigure('creditedCents'),
      reversalCount: sumFigure('reversalCount'),
      reversedCents: sumFigure('reversedCents'),
      costCents: sumFigure('costCents'),
    },
  };
}

export async function getBrandStatement(
  context: ServerContext,
  {brand, month}: BrandStatementQuery,
): Promise<BrandStatement> {
  const range = getMonthRange(month);
  const isFinal = range.endDate < getReportingDate(context);
  return {
    ...(await getBrandReport(context, {
      ...range,
      brand,
      groupBy: 'statementLine',
    })),
    isFinal,
  };
}
