export * from './offerDates';
