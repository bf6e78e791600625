export * from './allocateTotal';
export * from './categories';
export * from './groceryBudget';
export * from './lineProduct';
export * from './monthDetails';
export * from './priceHistory';
export * from './receiptEdit';
export * from './receiptSearch';
