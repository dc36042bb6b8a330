import { formatCount } from '@frontbench/rules/text';
import { sql, withTransaction } from '../../db/index.js';
import { assertCanViewFees } from '../access/fees.js';
import { voidMatchingInvoices } from './invoiceChanges.js';
import { recordMoneyAudit } from './moneyAudit.js';
import { IS_DUE_AFTER_REMOVAL } from './summaries.js';

/**
 * Voids the student's unpaid invoices that fall due after their removal from the invoice's batch.
 * A removal does not do this itself: teachers can remove students, but cannot cancel fees.
 */
export async function voidInvoicesDueAfterRemoval(context, admin, studentId) {
  await assertCanViewFees(context, admin, studentId);
  await withTransaction(context, async (transaction) => {
    const condition = sql`student_id = ${studentId} and ${IS_DUE_AFTER_REMOVAL}`;
    const voidedCount = await voidMatchingInvoices(
      transaction,
      condition,
      'No longer in the batch.',
    );
    if (voidedCount === 0) return;
    const summary = `Voided ${formatCount(voidedCount, 'invoice')} of a former batch`;
    await recordMoneyAudit(transaction, admin, studentId, summary);
  });
}
