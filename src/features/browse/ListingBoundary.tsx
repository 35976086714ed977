import type { FacetListing } from '@stuti/types';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { QueryBoundary } from '@/components/QueryBoundary';
import { CatalogSourceNotice } from '@/features/search/CatalogSourceNotice';
import { usePreferredListing } from './usePreferredListing';

const EMPTY_STATES = {
  emptyCatalog: { icon: 'library-music', href: '/contribute' },
  emptyDevice: { icon: 'cloud-off', href: '/downloads' },
} as const;

/** Loads the categories of the preferred languages, and renders every state in which there are none. */
export function ListingBoundary({
  children,
}: {
  children: (listing: FacetListing) => ReactNode;
}): ReactElement {
  const { t } = useTranslation('browse');
  const query = usePreferredListing();
  const stateName = query.data?.source === 'server' ? 'emptyCatalog' : 'emptyDevice';
  const { icon, href } = EMPTY_STATES[stateName];
  const emptyState = (
    <EmptyState
      icon={icon}
      title={t(`${stateName}.title`)}
      message={t(`${stateName}.message`)}
      action={{ label: t(`${stateName}.action`), onPress: () => router.push(href) }}
    />
  );

  return (
    <>
      <CatalogSourceNotice source={query.data?.source} onRetry={query.refetch} />
      <QueryBoundary
        query={query}
        isEmpty={({ languages }) => languages.length === 0}
        empty={emptyState}
      >
        {children}
      </QueryBoundary>
    </>
  );
}
