import Joi from 'joi';

export const fileParamsSchema = Joi.object({
  fileKey: Joi.string().hex().length(64).lowercase().required(),
});
