import type { FacetCount } from '@stuti/types';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useLayout } from '@/theme/useLayout';
import { getFacetIcon } from './facet-icons';
import { selectFeaturedFacets } from './featured-facets';
import { openSongList } from './open-song-list';
import { useFacetName } from './useFacetName';

export function CategoryTiles({ facets }: { facets: FacetCount[] }): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const getFacetName = useFacetName();

  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {selectFeaturedFacets(facets, new Date()).map((facet) => (
        // A minimum width, not a fixed one, lets a tile with a long name take a row of its own.
        <View
          key={facet.id}
          className={clsx('max-w-full grow p-1.5', isTablet ? 'min-w-[33.3%]' : 'min-w-[50%]')}
        >
          <Card
            className="grow gap-3"
            onPress={() => openSongList({ parameter: 'facet', value: facet.slug })}
          >
            <View className="h-10 w-10 items-center justify-center rounded-full bg-tonal">
              <Icon name={getFacetIcon(facet)} size={22} color="chord" />
            </View>
            <View>
              <Text face="serifBold">{getFacetName(facet)}</Text>
              <Text variant="caption" color="muted">
                {t('songCount', { count: facet.songCount })}
              </Text>
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
}
