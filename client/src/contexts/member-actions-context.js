import { createContext } from 'react';

/** A dispatcher's `{startAdminCall, openMenu, openMove}`, each of which takes a user id. */
export const MemberActionsContext = createContext(null);
