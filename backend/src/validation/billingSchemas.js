import Joi from 'joi';

export const purchaseBodySchema = Joi.object({ receipt: Joi.string().required() });
