import { showSnackbar } from '@/components/snackbar-store';
import { getErrorMessage } from '@/i18n/error-message';
import { i18n } from '@/i18n/i18n';
import { shareText } from '@/services/device/sharing';

/** Shares `text`, and tells the user when it went to the clipboard or failed. */
export async function shareMessage(text: string): Promise<void> {
  try {
    if ((await shareText(text)) === 'copied') showSnackbar(i18n.t('copied'));
  } catch (error) {
    showSnackbar(getErrorMessage(error));
  }
}
