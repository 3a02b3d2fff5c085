export const exchangeOrders = 'ALTER TABLE assistant_exchanges ADD COLUMN order_json TEXT;'
