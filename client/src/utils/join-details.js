/** Joins the non-empty `parts` of a line of details. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
