import type { FacetListing, SongSummary } from '@stuti/types';
import { router, useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { Column, Columns } from '@/components/Columns';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { AllSongsLink } from '@/features/browse/AllSongsLink';
import { CategoryTiles } from '@/features/browse/CategoryTiles';
import { HymnBookList } from '@/features/browse/HymnBookList';
import { LanguageChips } from '@/features/browse/LanguageChips';
import { ListingBoundary } from '@/features/browse/ListingBoundary';
import { usePreferredListing } from '@/features/browse/usePreferredListing';
import { FeaturedSetlists } from '@/features/community/FeaturedSetlists';
import { ResumePresentationBanner } from '@/features/projector/ResumePresentationBanner';
import { SavedSongs } from '@/features/search/SavedSongs';
import { SongRow } from '@/features/search/SongRow';
import { useToday } from '@/services/device/useToday';
import { useLayout } from '@/theme/useLayout';
import { DailySong } from './DailySong';
import { HomeHero } from './HomeHero';
import { NextService } from './NextService';

function renderSong(song: SongSummary): ReactElement {
  return <SongRow song={song} onPress={() => router.push(`/song/${song.id}`)} />;
}

function CategorySection({ listing }: { listing: FacetListing }): ReactElement {
  const { t } = useTranslation('browse');
  return (
    <Section title={t('title')} seeAllHref="/browse">
      <View className="gap-3">
        <CategoryTiles facets={listing.items} />
        <AllSongsLink languages={listing.languages} />
      </View>
    </Section>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const { isDesktop } = useLayout();
  const today = useToday();
  const hymnBooks = <HymnBookList books={usePreferredListing().data?.books ?? []} />;
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen title={t('title')} hasAppBar={false} width="columns" scrollRef={scrollRef}>
      <ResumePresentationBanner />
      <View className="-mb-1 gap-3">
        <HomeHero />
        <LanguageChips />
      </View>
      <Columns>
        <Column>
          <NextService today={today} />
          <DailySong today={today} />
          <SavedSongs renderSong={renderSong} hasLinks />
          {isDesktop && hymnBooks}
        </Column>
        <Column>
          <ListingBoundary>{(listing) => <CategorySection listing={listing} />}</ListingBoundary>
          <FeaturedSetlists />
          {!isDesktop && hymnBooks}
        </Column>
      </Columns>
    </Screen>
  );
}
