import { createHmac, randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@stuti/core/accounts/sign-in-rules';
import type { UiLanguage } from '@stuti/types';
import type { ServerDependencies } from '../dependencies';
import { createHttpError, HttpError } from '../http/http-error';
import { consumeCode, deleteCodes, insertCode } from './code-queries';
import { createSendQuota } from './send-quota';

interface CodeService {
  sendCode(email: string, language: UiLanguage, clientAddress: string): Promise<void>;
  /** Throws unless `code` is valid for `email`. */
  redeemCode(email: string, code: string): Promise<void>;
  /** Deletes the codes and counters of `email`. */
  deleteEmailRecords(email: string): Promise<void>;
}

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function createCodeService(dependencies: ServerDependencies): CodeService {
  const { database, codeDelivery, logger, settings } = dependencies;
  const quota = createSendQuota(database);

  function hashValue(value: string): string {
    return createHmac('sha256', settings.tokenSecret)
      .update(`sign-in:${value}`)
      .digest('base64url');
  }

  return {
    async sendCode(email, language, clientAddress) {
      const emailHash = hashValue(email);
      if (!(await quota.tryConsume(emailHash, hashValue(clientAddress)))) {
        throw new HttpError(429, 'too_many_codes', 'Too many codes were requested. Retry later.');
      }
      const code = generateCode();
      try {
        await codeDelivery.sendSignInCode({ email, code, language });
      } catch (error) {
        logger.error({ err: error }, 'sign-in code delivery failed');
        await quota.refund(emailHash);
        throw new HttpError(503, 'delivery_failed', 'The sign-in code could not be sent.');
      }
      // Stored only after delivery: a refunded send must not leave a code to guess at.
      await insertCode(database, emailHash, hashValue(`${email}:${code}`));
    },

    async redeemCode(email, code) {
      const emailHash = hashValue(email);
      if (!(await consumeCode(database, emailHash, hashValue(`${email}:${code}`)))) {
        throw createHttpError('invalid_code');
      }
      await quota.reset(emailHash);
    },

    async deleteEmailRecords(email) {
      const emailHash = hashValue(email);
      await Promise.all([deleteCodes(database, emailHash), quota.reset(emailHash)]);
    },
  };
}
