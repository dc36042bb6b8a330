import { MEMBER_ROLES, ROLES, STAFF_ROLES } from '@frontbench/rules/roles';

export const screens = [
  {
    name: 'MaterialViewer',
    path: 'materials/:materialId',
    roles: MEMBER_ROLES,
    load: () => require('../../screens/materials/MaterialViewerScreen'),
  },
  {
    name: 'MaterialForm',
    path: 'edit-material',
    roles: STAFF_ROLES,
    load: () => require('../../screens/materials/MaterialFormScreen'),
  },
  {
    name: 'Downloads',
    path: 'downloads',
    roles: MEMBER_ROLES,
    load: () => require('../../screens/materials/DownloadsScreen'),
  },
  {
    name: 'PdfViewer',
    path: 'pdf',
    roles: ROLES,
    load: () => require('../../screens/materials/PdfViewerScreen'),
  },
];

export const batchSections = [
  {
    key: 'material',
    label: 'Material',
    order: 20,
    roles: MEMBER_ROLES,
    load: () => require('../../components/materials/MaterialsSection'),
  },
];

export const notificationTargets = {
  material: (materialId) => ['MaterialViewer', { materialId }],
};
