import { RestoreScreen } from './RestoreScreen';

export const backupScreens = { Restore: RestoreScreen };
