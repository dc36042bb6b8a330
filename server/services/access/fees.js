import { sql } from '../../db/index.js';
import { NotFoundError } from '../../errors.js';
import { assertCanViewStudent } from './index.js';

/** Fees are visible to the student, their linked parents and admins, but not to teachers. */
export async function assertCanViewFees(context, user, studentId) {
  if (user.role === 'teacher') throw new NotFoundError();
  await assertCanViewStudent(context, user, studentId);
}

/** Admins also see the retained invoices of erased students. */
export async function assertCanViewInvoice(context, user, invoiceId) {
  const invoice = await context.db.findOne(
    sql`select student_id from invoices where id = ${invoiceId}`,
  );
  if (!invoice) throw new NotFoundError();
  if (user.role !== 'admin') await assertCanViewFees(context, user, invoice.studentId);
}
