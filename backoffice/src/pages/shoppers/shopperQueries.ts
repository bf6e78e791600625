export const SHOPPER_QUERY_KEY = 'shoppers';
