import { setStringAsync } from 'expo-clipboard';
import { i18n } from '@/i18n/i18n';
import { shareText } from '@/services/device/sharing';
import { showSnackbar } from './snackbar-store';

/** Tells the user when `content` went to the clipboard, or could not be shared. */
async function shareContent(kind: 'text' | 'link', content: string): Promise<void> {
  try {
    const outcome = await shareText(content);
    if (outcome === 'copied') showSnackbar(i18n.t(`sharing.${kind}Copied`));
  } catch {
    showSnackbar(i18n.t(`sharing.${kind}Failed`));
  }
}

export function shareLink(url: string): Promise<void> {
  return shareContent('link', url);
}

export function shareMessage(text: string): Promise<void> {
  return shareContent('text', text);
}

export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  showSnackbar(i18n.t(isCopied ? 'sharing.textCopied' : 'sharing.textFailed'));
}
