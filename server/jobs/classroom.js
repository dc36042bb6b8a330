export const tasks = {};
export const schedules = {};
