export const goalScreens = {};
