export const healthScreens = {};
