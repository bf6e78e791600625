import {
  getPeriodId,
  listPeriodStartDates,
  MOVEMENT_LABELS,
  type FinancePeriod,
  type FinanceQuery,
  type FinanceReport,
  type Liability,
} from '@cartpenny/domain';
import {groupBy, mapValues, sumBy} from 'es-toolkit';
import type {ServerContext} from '../../context';
import {
  addMissingCheckpoints,
  listOpeningAmounts,
  sumMovements,
  sumUnsettledPayouts,
  type MovementSum,
} from './financeRepository';
import {getReportingDate, resolveRange} from './reportRange';

function addAmounts(amounts: Liability[]): Liability {
  return {
    pendingCents: sumBy(amounts, ({pendingCents}) => pendingCents),
    availableCents: sumBy(amounts, ({availableCents}) => availableCents),
  };
}

function createPeriod(
  id: string,
  opening: Liability,
  movements: MovementSum[] = [],
): FinancePeriod {
  return {
    id,
    opening,
    centsByKind: mapValues(MOVEMENT_LABELS, (_label, kind) =>
      sumBy(movements, movement =>
        movement.kind === kind
          ? movement.pendingCents + movement.availableCents
          : 0,
      ),
    ),
    closing: addAmounts([opening, ...movements]),
  };
}

export async function getFinanceReport(
  context: ServerContext,
  query: FinanceQuery,
): Promise<FinanceReport> {
  const {interval} = query;
  const range = resolveRange(context, query, interval);
  const now = context.clock.now();
  const today = getReportingDate(context);
  const startDates = listPeriodStartDates(range, interval).filter(
    date => date <= today,
  );
  await addMissingCheckpoints(context.database, range.startDate, now);
  return context.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async transaction => {
      const opening = addAmounts(
        await listOpeningAmounts(transaction, range, now),
      );
      const movements = await sumMovements(transaction, range, startDates, now);
      const movementsByIndex = groupBy(
        movements,
        ({periodIndex}) => periodIndex,
      );
      const periods: FinancePeriod[] = [];
      for (const [index, date] of startDates.entries()) {
        periods.push(
          createPeriod(
            getPeriodId(date, interval),
            periods.at(-1)?.closing ?? opening,
            movementsByIndex[index],
          ),
        );
      }
      return {
        ...range,
        periods,
        total: createPeriod('total', opening, movements),
        unsettledPayoutCents: await sumUnsettledPayouts(transaction),
      };
    });
}
