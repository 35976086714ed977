import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useDateFormat } from '@/i18n/useDateFormat';
import { useSavedLinks } from '@/services/links/useSavedLinks';
import { useSetlists } from '@/services/sync/useSetlists';
import { findNextService } from './next-service';

export function NextService({ today }: { today: Date }): ReactElement | null {
  const { t } = useTranslation(['home', 'search']);
  const { formatServiceDate } = useDateFormat();
  const ownSetlists = useSetlists().setlists.map((setlist) => ({ ...setlist, token: null }));
  const linkedSetlists = useSavedLinks().links.map(({ setlist, token }) => ({ ...setlist, token }));
  const setlist = findNextService([...ownSetlists, ...linkedSetlists], today);
  if (!setlist) return null;
  const { id, name, items, serviceDate, token } = setlist;

  return (
    <Section title={t('nextService')}>
      <ListGroup>
        <ListRow
          icon="event"
          title={name}
          subtitle={`${formatServiceDate(serviceDate)} · ${t('search:songCount', { count: items.length })}`}
          onPress={() => router.push(token ? `/shared/${token}` : `/setlist/${id}`)}
          trailing={
            !token &&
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
