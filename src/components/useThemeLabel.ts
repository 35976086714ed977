import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/services/preferences/preferences-store';
import { useTheme } from '@/theme/theme-context';

/** The translated name of the user's theme setting. */
export function useThemeLabel(): string {
  const { t } = useTranslation();
  const { name } = useTheme();
  const isChosen = usePreferences((preferences) => preferences.themeName === name);
  return isChosen ? t(`theme.names.${name}`) : t('theme.system');
}
