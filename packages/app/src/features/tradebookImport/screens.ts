export const tradebookImportScreens = {};
