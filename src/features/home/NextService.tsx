import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/features/search/Section';
import { useDateFormat } from '@/i18n/useDateFormat';
import { useSetlists } from '@/services/sync/useSetlists';
import { findNextService } from './next-service';

export function NextService({ today }: { today: Date }): ReactElement | null {
  const { t } = useTranslation(['home', 'search']);
  const { formatServiceDate } = useDateFormat();
  const setlist = findNextService(useSetlists().setlists, today);
  if (!setlist) return null;
  const { id, name, items, serviceDate } = setlist;

  return (
    <Section title={t('nextService')}>
      <ListGroup>
        <ListRow
          icon="event"
          title={name}
          subtitle={`${formatServiceDate(serviceDate)} · ${t('search:songCount', { count: items.length })}`}
          onPress={() => router.push(`/setlist/${id}`)}
          trailing={
            items.length > 0 && (
              <IconButton
                icon="play-arrow"
                variant="filled"
                label={t('present', { name })}
                onPress={() => router.push({ pathname: '/present', params: { setlist: id } })}
                className="mr-1"
              />
            )
          }
        />
      </ListGroup>
    </Section>
  );
}
