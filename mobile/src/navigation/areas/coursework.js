import { ROLES } from '@frontbench/rules/roles';

export const screens = [
  {
    name: 'ImageViewer',
    path: 'photo',
    roles: ROLES,
    load: () => require('../../screens/photos/ImageViewerScreen'),
  },
];
