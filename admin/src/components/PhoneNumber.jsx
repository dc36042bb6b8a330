import { formatPhoneNumber } from '@frontbench/rules/institute';
import { useInstitute } from '../api/institute';

export function PhoneNumber({ phone }) {
  return <span className="no-wrap">{formatPhoneNumber(phone, useInstitute()) ?? '—'}</span>;
}
