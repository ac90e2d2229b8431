import Joi from 'joi';

/** Resolves to Joi. */
export const loadJoi = async () => Joi;
