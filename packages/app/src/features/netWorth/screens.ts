export const netWorthScreens = {};
