import { FACETS, mapTopicsToFacets } from '@stuti/core/catalog/facets';
import { toggleFacet } from '@stuti/core/submissions/song-draft';
import { FACET_TYPES } from '@stuti/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { PickerField } from '@/components/PickerField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFacetName } from '@/features/browse/useFacetName';

interface TagsFieldProps {
  topics: string[];
  onChange: (topics: string[]) => void;
}

function TagOptions({ topics, onChange }: TagsFieldProps): ReactElement[] {
  const { t } = useTranslation('browse');
  const getFacetName = useFacetName();
  const selectedFacets = mapTopicsToFacets(topics);
  return FACET_TYPES.map((type) => (
    <View key={type} className="gap-1">
      <Text variant="eyebrow" color="muted">
        {t(`groups.${type}`)}
      </Text>
      <ChipRow label={t(`groups.${type}`)} isWrapped>
        {FACETS.filter((facet) => facet.type === type).map((facet) => (
          <Chip
            key={facet.id}
            label={getFacetName(facet)}
            isSelected={selectedFacets.includes(facet)}
            onPress={() => onChange(toggleFacet(topics, facet))}
          />
        ))}
      </ChipRow>
    </View>
  ));
}

export function TagsField(props: TagsFieldProps): ReactElement {
  const { t } = useTranslation(['submissions', 'common']);
  const getFacetName = useFacetName();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <View>
      <PickerField
        label={t('fields.topics')}
        valueLabel={mapTopicsToFacets(props.topics).map(getFacetName).join(', ') || undefined}
        placeholder={t('common:fields.choose')}
        icon="arrow-drop-down"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t('fields.topics')}
        isOpen={isOpen}
        onClose={closeSheet}
        footer={<Button label={t('common:actions.done')} onPress={closeSheet} />}
      >
        <TagOptions {...props} />
      </Sheet>
    </View>
  );
}
