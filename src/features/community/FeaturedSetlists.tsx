import type { CommunitySetlist } from '@stuti/types';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Card } from '@/components/Card';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/services/network/useIsOnline';
import { usePreferences } from '@/services/preferences/preferences-store';
import { QUERY_KEYS } from '@/services/query-keys';
import { useServices } from '@/services/services';
import { useLayout } from '@/theme/useLayout';
import { CommunityCard } from './CommunityCard';

const CAROUSEL_CARD_COUNT = 6;
const GRID_CARD_COUNT = 4;

/** A carousel on phones, and a grid on larger screens, where a mouse cannot swipe. */
function FeaturedCards({ setlists }: { setlists: CommunitySetlist[] }): ReactElement {
  const { isTablet } = useLayout();
  if (isTablet) {
    return (
      <View className="flex-row flex-wrap gap-3">
        {setlists.slice(0, GRID_CARD_COUNT).map((setlist) => (
          <CommunityCard key={setlist.id} setlist={setlist} className="grow basis-2/5" />
        ))}
      </View>
    );
  }
  return (
    <View className="-mx-gutter">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-3 px-gutter py-1"
      >
        {setlists.slice(0, CAROUSEL_CARD_COUNT).map((setlist) => (
          <CommunityCard key={setlist.id} setlist={setlist} className="w-72" />
        ))}
      </ScrollView>
    </View>
  );
}

/** The Home section of the most copied setlists in the user's song languages. */
export function FeaturedSetlists(): ReactElement | null {
  const { t } = useTranslation('community');
  const { api } = useServices();
  const isOnline = useIsOnline();
  const languages = usePreferences((preferences) => preferences.songLanguages);
  const query = useQuery({
    queryKey: [QUERY_KEYS.community, 'featured', languages],
    queryFn: () => api.community.listSetlists({ sort: 'copied', lang: languages }),
    placeholderData: keepPreviousData,
    // Home stays mounted, so this refetches stale setlists when the user returns to it.
    enabled: useIsFocused(),
  });
  if (!isOnline && !query.data) return null;

  const emptyMessage = t(languages.length > 0 ? 'empty.filteredMessage' : 'empty.message');
  return (
    <Section title={t('featured')} seeAllHref="/community">
      <QueryBoundary
        query={query}
        skeleton={<Skeleton rowCount={1} />}
        isEmpty={(page) => page.items.length === 0}
        empty={
          <Card>
            <Text variant="small" color="muted">
              {emptyMessage}
            </Text>
          </Card>
        }
      >
        {(page) => <FeaturedCards setlists={page.items} />}
      </QueryBoundary>
    </Section>
  );
}
