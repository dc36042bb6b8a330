/** Side bar links, as `{ to, label, icon }`. */
export const navigationLinks = [];

/** react-router route objects, as `{ path, Component }`. */
export const routes = [];

/** Components shown on a student's page. Each receives `{ student }`. */
export const studentCards = [];
