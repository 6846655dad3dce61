import { createContext } from 'react';

/** While true, dialogs, toasts and announcements are deferred until the app is unlocked. */
export const IsLockedContext = createContext(false);
