import { MAX_BATCH_WRITE_COUNT } from '@apronlog/domain';
import Joi from 'joi';

// Items are checked one by one in the service, so that a bad write never fails its batch.
export const pushBodySchema = Joi.object({
  writes: Joi.array()
    .max(MAX_BATCH_WRITE_COUNT)
    .message('writes.length must be <= {#limit}, received {length(#value)}')
    .required(),
});

export const pullQuerySchema = Joi.object({ since: Joi.string().max(100).empty('') });
