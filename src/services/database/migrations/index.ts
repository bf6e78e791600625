import {coreMigration} from './001-core';
import {offersMigration} from './002-offers';
import {receiptsMigration} from './003-receipts';
import {listsMigration} from './004-lists';
import {scansMigration} from './005-scans';
import {circularsMigration} from './006-circulars';
import {supportMigration} from './007-support';
import {scanIndexMigration} from './016-scan-index';
import {ticketEditsMigration} from './017-ticket-edits';
import {reviewModesMigration} from './019-review-modes';
import {preferencesMigration} from './027-preferences';
import {feedRecordsMigration} from './028-feed-records';
import {scanLabelsMigration} from './030-scan-labels';

/**
 * Statements by migration name, applied in this order. A released migration never changes.
 * A table of personal data needs a `user_id` column: sign-out erases by it.
 */
export const migrations: Record<string, string[]> = {
  '001-core': coreMigration,
  '002-offers': offersMigration,
  '003-receipts': receiptsMigration,
  '004-lists': listsMigration,
  '005-scans': scansMigration,
  '006-circulars': circularsMigration,
  '007-support': supportMigration,
  '016-scan-index': scanIndexMigration,
  '017-ticket-edits': ticketEditsMigration,
  '019-review-modes': reviewModesMigration,
  '027-preferences': preferencesMigration,
  '028-feed-records': feedRecordsMigration,
  '030-scan-labels': scanLabelsMigration,
};
