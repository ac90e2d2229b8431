import { createContext } from 'react';

/** Provided by the `(organisation)` layout, so screens below it never see a missing organisation. */
export const OrganisationContext = createContext(null);
