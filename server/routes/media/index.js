export const routers = [];
