import { createAction } from '@reduxjs/toolkit';

/** Dispatched at sign-out, deletion and expiry. Every slice drops what belonged to the user. */
export const sessionEnded = createAction('session/ended');
