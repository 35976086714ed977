import { resolveSectionOrder } from '@stuti/core/chart/section-order';
import { formatOrder } from '@stuti/core/setlists/order-text';
import type { Chart } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { useSectionLabel } from '../../song/useSectionLabel';
import type { AutosavedText } from './useAutosavedText';

const LAST_TOKEN_PATTERN = /[^\s,]*[\s,]*$/;

interface OrderFieldProps {
  field: AutosavedText;
  chart: Chart;
  /** The song's own order, which applies while the field is empty. */
  songOrder: string[];
}

export function OrderField({ field, chart, songOrder }: OrderFieldProps): ReactElement {
  const { t } = useTranslation('setlists');
  const getSectionLabel = useSectionLabel();
  const defaultOrder = resolveSectionOrder(chart, songOrder).map(
    (index) => chart.sections[index].name,
  );
  const sectionsByAbbreviation = new Map(
    chart.sections
      .filter(({ lines }) => lines.length > 0)
      .map((section) => [formatOrder([section.name]), section]),
  );
  const removeLastSection = (): void =>
    field.onChangeText(field.value.replace(LAST_TOKEN_PATTERN, '').trim());

  return (
    <View className="gap-1">
      <TextField
        label={t('item.order')}
        hint={t('item.orderHint')}
        placeholder={formatOrder(defaultOrder)}
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={
          field.value ? (
            <IconButton
              icon="backspace"
              color="muted"
              label={t('item.removeLastSection')}
              onPress={removeLastSection}
            />
          ) : null
        }
        {...field}
      />
      <ChipRow isWrapped>
        {[...sectionsByAbbreviation].map(([abbreviation, section]) => (
          <Chip
            key={abbreviation}
            icon="add"
            label={getSectionLabel(section)}
            accessibilityLabel={t('item.appendSection', { section: getSectionLabel(section) })}
            onPress={() => field.onChangeText(`${field.value.trim()} ${abbreviation}`.trim())}
          />
        ))}
      </ChipRow>
    </View>
  );
}
