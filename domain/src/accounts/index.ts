export * from './accountExport';
export * from './deletionPreview';
