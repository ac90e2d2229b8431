/** Resolves to Joi, which at 53 KB stays out of the start-up JavaScript. Rejects when offline and uncached. */
export const loadJoi = async () => (await import('joi')).default;
