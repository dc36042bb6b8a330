import { useQuery } from '@tanstack/react-query';
import { client } from './client';
import { getQueryKey, useApiMutation, useApiQuery, usePagedQuery } from './hooks';

export const PAYMENT_POLL_INTERVAL_MS = 5000;

const getPollInterval = (isPending) => (isPending ? PAYMENT_POLL_INTERVAL_MS : false);

export function useStudentInvoices(studentId) {
  return usePagedQuery(`/students/${studentId}/invoices`, {
    refetchInterval: ({ state }) =>
      getPollInterval(state.data?.pages[0].items.some(({ status }) => status === 'processing')),
  });
}

async function fetchInvoice(path, signal) {
  const invoice = await client.get(path, { signal });
  if (!invoice.hasOpenPayment) return invoice;
  try {
    return await client.post(`${path}/pay/refresh`, {}, { signal });
  } catch (error) {
    // The stored invoice is still worth showing, and the next poll asks the gateway again.
    if (error.isRetryable) return invoice;
    throw error;
  }
}

/** While a payment is open, this polls and has the server ask the gateway about it. */
export function useInvoice(invoiceId, options) {
  const path = `/invoices/${invoiceId}`;
  return useApiQuery(path, {
    queryFn: ({ signal }) => fetchInvoice(path, signal),
    staleTime: 0,
    refetchInterval: ({ state }) => getPollInterval(state.data?.hasOpenPayment),
    ...options,
  });
}

/** Opens the invoice's payment once per visit, and resolves to `{ paymentUrl, returnUrl }`. */
export function usePaymentSession(invoiceId) {
  const path = `/invoices/${invoiceId}/pay`;
  return useQuery({
    queryKey: getQueryKey(path),
    queryFn: () => client.post(path),
    staleTime: 'static',
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useCancelPayment(invoiceId) {
  return useApiMutation(() => client.post(`/invoices/${invoiceId}/pay/cancel`));
}

export function useReceipt({ id: paymentId, invoiceId }) {
  return useApiQuery(`/invoices/${invoiceId}/receipt`, { params: { paymentId } });
}
