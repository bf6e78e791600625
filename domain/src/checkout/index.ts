export * from './checkoutCoupons';
export * from './loyaltyCard';
