export * from './aisleOrder';
export * from './departure';
export * from './duplicates';
export * from './invite';
export * from './itemAdditions';
export * from './itemForm';
export * from './itemOrder';
export * from './list';
export * from './mergeItem';
export * from './mergeList';
export * from './operation';
export * from './planListCreation';
export {
  getCheckTime,
  getDeviceId,
  getFieldVersion,
  getKeptVersions,
} from './versions';
