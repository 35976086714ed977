import type { Setlist } from '@stuti/types';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useSetlistSummary } from '@/features/setlists/useSetlistSummary';
import { useSavedLinks } from '@/services/links/useSavedLinks';
import { useSetlists } from '@/services/sync/useSetlists';
import { findNextService } from './next-service';

interface ServiceRowProps {
  /** `token` is set for a setlist that was opened by its private link. */
  setlist: Pick<Setlist, 'id' | 'name' | 'serviceDate' | 'items'> & { token: string | null };
}

function ServiceRow({ setlist }: ServiceRowProps): ReactElement {
  const { t } = useTranslation('home');
  const summary = useSetlistSummary(setlist);
  const { id, name, items, token } = setlist;
  const source = token ? { link: token } : { setlist: id };
  const presentButton = items.length > 0 && (
    <IconButton
      icon="play-arrow"
      variant="filled"
      label={t('present', { name })}
      onPress={() => router.push({ pathname: '/present', params: source })}
      className="mr-1"
    />
  );
  return (
    <ListRow
      icon="event"
      title={name}
      subtitle={summary}
      onPress={() => router.push(token ? `/shared/${token}` : `/setlist/${id}`)}
      trailing={presentButton}
    />
  );
}

export function NextService({ today }: { today: Date }): ReactElement | null {
  const { t } = useTranslation('home');
  const ownSetlists = useSetlists().setlists.map((setlist) => ({ ...setlist, token: null }));
  const linkedSetlists = useSavedLinks().links.map(({ setlist, token }) => ({ ...setlist, token }));
  const setlist = findNextService([...ownSetlists, ...linkedSetlists], today);
  if (!setlist) return null;
  return (
    <Section title={t('nextService')}>
      <ListGroup>
        <ServiceRow setlist={setlist} />
      </ListGroup>
    </Section>
  );
}
