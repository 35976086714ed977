import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@stuti/core/accounts/sign-in-rules';
import type { UiLanguage } from '@stuti/types';
import type { ServerDependencies } from '../dependencies';
import { getClientNetwork } from '../http/client-network';
import { createHttpError, HttpError } from '../http/http-error';
import { deleteSharedCounters } from '../http/rate-limiter';
import { consumeCode, deleteCodes, insertCode, type Requester } from './code-queries';
import { createKeyedHash } from './keyed-hash';
import { createSendQuota } from './send-quota';

interface CodeService {
  sendCode(email: string, language: UiLanguage, clientAddress: string): Promise<void>;
  /** Throws unless `code` is valid for `email`. */
  redeemCode(email: string, code: string, clientAddress: string): Promise<void>;
  /** Deletes the codes and counters of `email`. */
  deleteEmailRecords(email: string): Promise<void>;
}

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function createCodeService(dependencies: ServerDependencies): CodeService {
  const { database, codeDelivery, logger, settings } = dependencies;
  const quota = createSendQuota(database);
  const hashValue = createKeyedHash(settings.tokenSecret, 'sign-in');

  function getRequester(email: string, clientAddress: string): Requester {
    return { emailHash: hashValue(email), addressHash: hashValue(getClientNetwork(clientAddress)) };
  }

  return {
    async sendCode(email, language, clientAddress) {
      const requester = getRequester(email, clientAddress);
      if (!(await quota.tryConsume(requester))) {
        throw new HttpError(429, 'too_many_codes', 'Too many codes were requested. Retry later.');
      }
      const code = generateCode();
      try {
        await codeDelivery.sendSignInCode({ email, code, language });
      } catch (error) {
        logger.error({ err: error }, 'sign-in code delivery failed');
        await quota.refund(requester);
        throw new HttpError(503, 'delivery_failed', 'The sign-in code could not be sent.');
      }
      // Stored only after delivery: a refunded send must not leave a code to guess at.
      await insertCode(database, requester, hashValue(`${email}:${code}`));
    },

    async redeemCode(email, code, clientAddress) {
      const requester = getRequester(email, clientAddress);
      if (!(await consumeCode(database, requester, hashValue(`${email}:${code}`)))) {
        throw createHttpError('invalid_code');
      }
      await quota.reset(requester);
    },

    async deleteEmailRecords(email) {
      const emailHash = hashValue(email);
      await deleteCodes(database, emailHash);
      await deleteSharedCounters(database, emailHash);
    },
  };
}
