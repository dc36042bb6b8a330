import * as accounts from './areas/accounts';
import * as authoring from './areas/authoring';
import * as batches from './areas/batches';
import * as classroom from './areas/classroom';
import * as coursework from './areas/coursework';
import * as exams from './areas/exams';
import * as fees from './areas/fees';
import * as home from './areas/home';
import * as materials from './areas/materials';
import * as notifications from './areas/notifications';
import * as parents from './areas/parents';
import { TAB_NAMES_BY_ROLE } from './tabs';

/*
 * An area may export the following. `load` requires a module whose default export is the component.
 * - screens: [{ name, path, roles, load, isImmersive?, options? }]. An immersive screen, such as a
 *   test attempt, hides the side rail and suppresses alerts.
 * - batchSections: [{ key, label, order, roles, load }], the parts of a batch's screen. Each
 *   component receives `batch` and scrolls itself.
 * - backgroundTasks: [{ name, roles, load }], components that stay mounted while signed in.
 * - notificationTargets: { [type]: (id, user) => [screenName, params] }.
 */
const areas = [
  accounts,
  authoring,
  batches,
  classroom,
  coursework,
  exams,
  fees,
  home,
  materials,
  notifications,
  parents,
];

function collectForRole(exportName, role) {
  return areas
    .flatMap((area) => area[exportName] ?? [])
    .filter(({ roles }) => roles.includes(role));
}

export function getTabScreens(role) {
  const screens = collectForRole('screens', role);
  return TAB_NAMES_BY_ROLE[role].flatMap((tabName) =>
    screens.filter(({ name }) => name === tabName),
  );
}

export function getStackScreens(role) {
  return collectForRole('screens', role).filter(
    ({ name }) => !TAB_NAMES_BY_ROLE[role].includes(name),
  );
}

export function isImmersiveScreen(screenName, role) {
  return getStackScreens(role).some(({ name, isImmersive }) => name === screenName && isImmersive);
}

export function getBatchSections(role) {
  return collectForRole('batchSections', role).sort((first, second) => first.order - second.order);
}

export function getBackgroundTasks(role) {
  return collectForRole('backgroundTasks', role).map(({ name, load }) => ({
    name,
    Component: load().default,
  }));
}

/** Returns `[screenName, params]`, or undefined for a target type that this version lacks. */
export function resolveNotificationTarget({ type, id }, user) {
  const area = areas.find(({ notificationTargets }) => notificationTargets?.[type]);
  return area?.notificationTargets[type](id, user);
}

export function getLinkingConfig(role) {
  const mapPaths = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));
  return {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: mapPaths(getTabScreens(role)) },
      ...mapPaths(getStackScreens(role)),
    },
  };
}
