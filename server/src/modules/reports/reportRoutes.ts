import type {RouteHandlers} from '../../http/routeHandler';
import {recordDownload} from '../audit';
import {listBrands} from './brandRepository';
import {getBrandReport, getBrandStatement} from './brandService';
import {getFinanceReport} from './financeService';
import {
  createBrandReportFile,
  createFinanceFile,
  createStatementFile,
} from './reportFiles';
import {getReportingDate} from './reportRange';

export const reportHandlers: RouteHandlers<'reports'> = {
  getOptions: async context => ({
    timeZone: context.config.REPORTING_TIME_ZONE,
    today: getReportingDate(context),
    brands: await listBrands(context.database),
  }),

  getFinanceReport: (context, {query}) => getFinanceReport(context, query),

  async downloadFinanceReport(context, {user, query}) {
    const report = await getFinanceReport(context, query);
    await recordDownload(context, user.id, 'finance', query);
    return createFinanceFile(report, query.interval);
  },

  getBrandReport: (context, {query}) => getBrandReport(context, query),

  async downloadBrandReport(context, {user, query}) {
    const report = await getBrandReport(context, query);
    await recordDownload(context, user.id, 'brands', query);
    return createBrandReportFile(report, query.groupBy);
  },

  getBrandStatement: (context, {query}) => getBrandStatement(context, query),

  async downloadBrandStatement(context, {user, query}) {
    const statement = await getBrandStatement(context, query);
    await recordDownload(context, user.id, 'statement', query);
    return createStatementFile(statement, query);
  },
};
