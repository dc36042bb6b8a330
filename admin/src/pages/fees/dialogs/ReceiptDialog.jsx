import { renderReceiptHtml } from '@frontbench/rules/receipts';
import { useRef } from 'react';
import { IoPrintOutline } from 'react-icons/io5';
import { useApiQuery } from '../../../api/hooks';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/dialogs/Dialog';
import { QueryState } from '../../../components/QueryState';
import '../../../css/fees.css';

/** The receipt is a document in a frame, so that it prints without the site around it. */
export function ReceiptDialog({ payment, onClose }) {
  const frameRef = useRef(null);
  const query = useApiQuery(`/invoices/${payment.invoiceId}/receipt`, {
    params: { paymentId: payment.id },
  });
  return (
    <Dialog title="Receipt" onClose={onClose}>
      <QueryState query={query}>
        {(receipt) => (
          <iframe
            ref={frameRef}
            title="Receipt"
            className="receipt-frame"
            srcDoc={renderReceiptHtml(receipt)}
          />
        )}
      </QueryState>
      <div className="form-actions">
        <Button onClick={onClose}>Close</Button>
        <Button
          variant="primary"
          icon={IoPrintOutline}
          disabled={!query.data}
          onClick={() => frameRef.current.contentWindow.print()}
        >
          Print
        </Button>
      </div>
    </Dialog>
  );
}
