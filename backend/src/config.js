import Joi from 'joi';
import { CommandError } from './errors/commandError.js';

const MIN_JWT_SECRET_LENGTH = 32;

// No message may quote a value, because most settings hold a secret.
const setting = Joi.string().trim().empty('');

function createUrlSchema(schemes) {
  return setting.required().custom((text, helpers) => {
    if (URL.canParse(text) && schemes.some((scheme) => text.startsWith(scheme))) return text;
    return helpers.message(`{#label} must be a URL that starts with ${schemes.join(' or ')}`);
  });
}

const databaseSchema = Joi.object({
  DATABASE_URL: createUrlSchema(['postgres://', 'postgresql://']),
});

const serverSchema = databaseSchema.keys({
  JWT_SECRET: setting.min(MIN_JWT_SECRET_LENGTH).required(),
  SMTP_URL: createUrlSchema(['smtp://', 'smtps://']),
  MAIL_FROM: setting
    .pattern(/[^\s@]@[^\s@]/)
    .message('{#label} must contain an email address')
    .required(),
  PUBLIC_URL: createUrlSchema(['https://', 'http://'])
    .pattern(/[?#]/, { invert: true })
    .message('{#label} must not have a query string or a fragment'),
  PORT: Joi.number().port().empty('').default(3001),
  HOST: setting.hostname().default('127.0.0.1'),
  TRUST_PROXY: Joi.number().integer().min(0).empty('').default(0),
});

function parseSettings(schema, environment) {
  const { value, error } = schema.validate(
    { ...environment },
    { abortEarly: false, stripUnknown: true, errors: { wrap: { label: false } } },
  );
  if (error) throw new CommandError(error.details.map(({ message }) => message).join('\n'));
  return value;
}

export function parseDatabaseUrl(environment) {
  return parseSettings(databaseSchema, environment).DATABASE_URL;
}

/** Throws a `CommandError` with one line for each missing or invalid setting. */
export function parseConfig(environment) {
  const settings = parseSettings(serverSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    jwtSecret: settings.JWT_SECRET,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    publicUrl: settings.PUBLIC_URL,
    port: settings.PORT,
    host: settings.HOST,
    trustedProxyCount: settings.TRUST_PROXY,
  };
}
