import { FAMILY_ROLES } from '@frontbench/rules/roles';

export const screens = [
  {
    name: 'Fees',
    path: 'fees',
    roles: FAMILY_ROLES,
    load: () => require('../../screens/fees/FeesScreen'),
  },
  {
    // The gateway returns a browser to this path.
    name: 'Invoice',
    path: 'invoices/:invoiceId',
    roles: FAMILY_ROLES,
    load: () => require('../../screens/fees/InvoiceScreen'),
  },
  {
    name: 'PaymentSheet',
    path: 'invoices/:invoiceId/pay',
    roles: FAMILY_ROLES,
    isImmersive: true,
    // A native modal would cover the confirmation dialog on iOS.
    options: { animation: 'slide_from_bottom' },
    load: () => require('../../screens/fees/PaymentSheetScreen'),
  },
];

export const notificationTargets = {
  invoice: (invoiceId) => ['Invoice', { invoiceId }],
};
