export const PAYMENT_COLLECTIONS = {};
