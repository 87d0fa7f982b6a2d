import {
  getEmailError,
  getPasswordError,
  LANGUAGES,
  normalizeEmail,
  removeUnstorableCharacters,
} from '@apronlog/domain';
import Joi from 'joi';

const MESSAGES = {
  required: '{#label} is required',
  invalid_email: '{#label} must be an email address',
  too_short: '{#label} must be >= {#count} characters',
  too_long: '{#label} must be <= {#count} UTF-8 bytes',
};

function createDomainRule(getError) {
  return (text, helpers) => {
    const error = getError(text);
    return error ? helpers.message(MESSAGES[error.code], { count: error.count }) : text;
  };
}

// UTF-8 encodes every lone surrogate alike, so two different secrets would have one hash.
function rejectUnstorableCharacters(text, helpers) {
  if (removeUnstorableCharacters(text) === text) return text;
  return helpers.message('{#label} contains a NUL character or a lone surrogate');
}

const email = Joi.string()
  .custom(createDomainRule(getEmailError))
  .custom(normalizeEmail)
  .required();
const secret = Joi.string().custom(rejectUnstorableCharacters).required();
const newPassword = secret.custom(createDomainRule(getPasswordError));
const token = secret.trim();
const language = Joi.string().valid(...LANGUAGES);

export const registerBodySchema = Joi.object({ email, password: newPassword, language });
export const loginBodySchema = Joi.object({ email, password: secret });
export const magicLinkBodySchema = Joi.object({ email, language });
export const verifyLinkBodySchema = Joi.object({ token });
export const refreshTokenBodySchema = Joi.object({ refreshToken: token });
export const passwordBodySchema = Joi.object({ password: newPassword });

// A person reads the response, so a truncated link gets the "expired" page and not a JSON error.
const pageText = Joi.string().required().failover('');

export const linkQuerySchema = Joi.object({
  token: pageText,
  language: language.required().failover('en'),
});
export const confirmationFormSchema = linkQuerySchema.keys({ password: pageText });
