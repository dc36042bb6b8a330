import { useEffect } from 'react';
import LoadingState from '../components/LoadingState';

/**
 * Leaves for the gateway's page, which returns to the invoice's address. A bank's own pages refuse
 * to load in a frame, and replacing this history entry lets Back return to the previous screen.
 */
export default function PaymentPage({ paymentUrl }) {
  useEffect(() => {
    window.location.replace(paymentUrl);
  }, [paymentUrl]);
  return <LoadingState />;
}
