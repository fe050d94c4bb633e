export const insightScreens = {};
