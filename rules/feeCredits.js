const isMonthly = ({ month }) => month !== null;

/**
 * Sets a former batch's `invoices` against a new batch's `instalments`, in their order. Both are
 * `{ baseMinor, month }`, where `month` is null outside a monthly plan. If both batches charge
 * monthly, a month counts only against the same month. Returns the instalments with `creditMinor`.
 */
export function allocateCredits(invoices, instalments) {
  const isMatchedByMonth = invoices.some(isMonthly) && instalments.some(isMonthly);
  const getPoolKey = ({ month }) => (isMatchedByMonth ? month : null);
  const availableMinorByPool = new Map();
  const getAvailableMinor = (item) => availableMinorByPool.get(getPoolKey(item)) ?? 0;

  for (const invoice of invoices) {
    availableMinorByPool.set(getPoolKey(invoice), getAvailableMinor(invoice) + invoice.baseMinor);
  }
  return instalments.map((instalment) => {
    const availableMinor = getAvailableMinor(instalment);
    const creditMinor = Math.min(availableMinor, instalment.baseMinor);
    availableMinorByPool.set(getPoolKey(instalment), availableMinor - creditMinor);
    return { ...instalment, creditMinor };
  });
}
