export interface ScanTables {}
