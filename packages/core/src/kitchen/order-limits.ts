/** Apart from the schemas, so that the till can keep to them without loading zod. Texts are in characters. */
export const ORDER_LIMITS = { lines: 100, qty: 999, options: 30, name: 120, label: 80, note: 1000 };
