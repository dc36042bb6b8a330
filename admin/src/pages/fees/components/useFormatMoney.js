import { formatMoney } from '@frontbench/rules/money';
import { useInstitute } from '../../../api/institute';

/** formatMoney, bound to the institute's currency. */
export function useFormatMoney() {
  const { currency } = useInstitute();
  return (amountMinor) => formatMoney(amountMinor, currency);
}
