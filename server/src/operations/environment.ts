import { number, object, string, ValidationError, type InferType, type Schema } from 'yup';
import type { ServerSettings } from '../dependencies';
import { OperatorError } from './operator-error';

const MIN_TOKEN_SECRET_LENGTH = 32;

// Messages never include a value, because addresses and secrets hold credentials.
const requiredSetting = string().trim().required('${path} is not set');
const integerSetting = number().typeError('${path} must be a number').integer();

const databaseSchema = object({
  DATABASE_URL: requiredSetting.matches(/^postgres(ql)?:\/\//, {
    message: '${path} must start with postgres://',
    excludeEmptyString: true,
  }),
});

const serverSchema = databaseSchema.shape({
  PORT: integerSetting.min(0).max(65_535).default(3000),
  PUBLIC_URL: requiredSetting.matches(/^https?:\/\/[^/\s]+\/?$/, {
    message: '${path} must be an origin, such as https://songs.example.org',
    excludeEmptyString: true,
  }),
  SMTP_URL: requiredSetting.matches(/^smtps?:\/\//, {
    message: '${path} must start with smtp:// or smtps://',
    excludeEmptyString: true,
  }),
  MAIL_FROM: requiredSetting,
  TOKEN_SECRET: requiredSetting.min(MIN_TOKEN_SECRET_LENGTH),
  TRUST_PROXY: integerSetting.min(0).default(0),
  REQUESTS_PER_MINUTE: integerSetting.min(1).default(30_000),
  WEB_DIR: string().default('dist/web'),
});

type ServerEnvironment = InferType<typeof serverSchema>;

function readEnvironment<Value>(schema: Schema<Value>, environment: object): Value {
  try {
    return schema.validateSync({ ...environment }, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new OperatorError(['Invalid settings:', ...error.errors.sort()].join('\n  '));
  }
}

export function readServerEnvironment(environment: object): ServerEnvironment {
  return readEnvironment(serverSchema, environment);
}

export function readDatabaseUrl(environment: object): string {
  return readEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function getServerSettings(environment: ServerEnvironment): ServerSettings {
  return {
    publicUrl: new URL(environment.PUBLIC_URL).origin,
    tokenSecret: environment.TOKEN_SECRET,
    trustedProxyCount: environment.TRUST_PROXY,
    requestsPerMinute: environment.REQUESTS_PER_MINUTE,
  };
}
