import { ROLES } from '@frontbench/rules/roles';

export const screens = [
  {
    name: 'PdfViewer',
    path: 'pdf',
    roles: ROLES,
    load: () => require('../../screens/materials/PdfViewerScreen'),
  },
];
