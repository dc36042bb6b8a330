import { STAFF_ROLES } from '@frontbench/rules/roles';

export const screens = [
  {
    name: 'TestEditor',
    path: 'edit-test',
    roles: STAFF_ROLES,
    load: () => require('../../screens/authoring/TestEditorScreen'),
  },
  {
    name: 'QuestionEditor',
    path: 'edit-question',
    roles: STAFF_ROLES,
    load: () => require('../../screens/authoring/QuestionEditorScreen'),
  },
  {
    name: 'QuestionImport',
    path: 'import-questions',
    roles: STAFF_ROLES,
    load: () => require('../../screens/authoring/QuestionImportScreen'),
  },
  {
    name: 'TestPreview',
    path: 'preview-test',
    roles: STAFF_ROLES,
    load: () => require('../../screens/authoring/TestPreviewScreen'),
  },
  {
    name: 'TestCopy',
    path: 'tests/:testId/copy',
    roles: STAFF_ROLES,
    load: () => require('../../screens/authoring/TestCopyScreen'),
  },
];
