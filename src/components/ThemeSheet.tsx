import { THEME_NAMES, type ThemeName } from '@stuti/tokens';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { updatePreferences, usePreferences } from '@/services/preferences/preferences-store';
import { useTheme } from '@/theme/theme-context';
import { ThemeScope } from '@/theme/ThemeScope';
import { getSpaceKeyProps } from './accessibility';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { Sheet } from './Sheet';
import { SwitchRow } from './SwitchRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ThemeSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

function ThemeOption({ name }: { name: ThemeName }): ReactElement {
  const { t } = useTranslation();
  const isSelected = useTheme().name === name;
  const label = t(`theme.names.${name}`);
  const selectTheme = (): void => updatePreferences({ themeName: name });

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={selectTheme}
      {...getSpaceKeyProps(selectTheme)}
      className="min-w-[33%] grow items-center gap-1 rounded-card p-2"
    >
      <View
        className={clsx(
          'rounded-full border-2 p-1',
          isSelected ? 'border-primary' : 'border-transparent',
        )}
      >
        <ThemeScope
          name={name}
          className="h-16 w-16 items-center justify-center rounded-full border border-outline/50 bg-page"
        >
          <View className="h-9 w-9 items-center justify-center rounded-full bg-primary">
            <Icon name={isSelected ? 'check' : 'music-note'} size={20} color="on-primary" />
          </View>
        </ThemeScope>
      </View>
      <Text variant="small">{label}</Text>
    </Touchable>
  );
}

/** Stays open after a choice, so that themes can be compared. */
export function ThemeSheet(props: ThemeSheetProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const isFollowingSystem = usePreferences((preferences) => preferences.themeName !== theme.name);

  return (
    <Sheet {...props} title={t('theme.title')}>
      <View role="radiogroup" aria-label={t('theme.title')} className="flex-row flex-wrap">
        {THEME_NAMES.map((name) => (
          <ThemeOption key={name} name={name} />
        ))}
      </View>
      <ListGroup>
        <SwitchRow
          title={t('theme.system')}
          subtitle={t('theme.systemHint')}
          value={isFollowingSystem}
          onChange={(isOn) => updatePreferences({ themeName: isOn ? null : theme.name })}
        />
      </ListGroup>
    </Sheet>
  );
}
