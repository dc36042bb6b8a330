export async function startPaymentGateway() {
  return { payments: null, close: async () => {} };
}
