import type { UiLanguage } from '@stuti/types';

export interface SignInCodeMessage {
  email: string;
  code: string;
  language: UiLanguage;
}

export interface CodeDelivery {
  sendSignInCode(message: SignInCodeMessage): Promise<void>;
}
