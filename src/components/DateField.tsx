import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useDateFormat } from '@/i18n/useDateFormat';
import { useTheme } from '@/theme/theme-context';
import { Button } from './Button';
import type { DateFieldProps } from './date-field-props';
import { IconButton } from './IconButton';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

/** Opens the system's date dialog on Android, and its calendar in a sheet on iOS. */
export function DateField({ label, value, onChange, error }: DateFieldProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const { formatServiceDate } = useDateFormat();
  const [draftDate, setDraftDate] = useState<Date | null>(null);

  function commitDate(date: Date): void {
    setDraftDate(null);
    onChange(formatISO(date, { representation: 'date' }));
  }

  function openPicker(): void {
    const initialDate = value ? parseISO(value) : new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        value: initialDate,
        onValueChange: (_event, date) => commitDate(date),
      });
    } else {
      setDraftDate(initialDate);
    }
  }

  return (
    <View>
      <PickerField
        label={label}
        valueLabel={value ? formatServiceDate(value) : undefined}
        placeholder={t('fields.chooseDate')}
        icon="event"
        error={error}
        onPress={openPicker}
        trailing={
          value ? (
            <IconButton icon="close" label={t('fields.clearDate')} onPress={() => onChange(null)} />
          ) : null
        }
      />
      {draftDate && (
        <Sheet
          isOpen
          title={label}
          onClose={() => setDraftDate(null)}
          footer={<Button label={t('actions.done')} onPress={() => commitDate(draftDate)} />}
        >
          <View className="items-center">
            <DateTimePicker
              display="inline"
              value={draftDate}
              locale={i18n.language}
              accentColor={colors.primary}
              themeVariant={isDark ? 'dark' : 'light'}
              onValueChange={(_event, date) => setDraftDate(date)}
            />
          </View>
        </Sheet>
      )}
    </View>
  );
}
