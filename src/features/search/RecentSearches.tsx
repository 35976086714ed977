import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useHistory, useHistoryActions } from '@/services/sync/useHistory';

const MAX_ROW_COUNT = 5;

export function RecentSearches({
  onSelect,
}: {
  onSelect: (query: string) => void;
}): ReactElement | null {
  const { t } = useTranslation('search');
  const entries = useHistory('search').slice(0, MAX_ROW_COUNT);
  const { removeEntry } = useHistoryActions();
  if (entries.length === 0) return null;

  return (
    <Section title={t('recentSearches')}>
      <ListGroup>
        {entries.map((entry) => {
          const query = entry.query ?? '';
          return (
            <ListRow
              key={entry.id}
              icon="history"
              title={query}
              onPress={() => onSelect(query)}
              trailing={
                <IconButton
                  icon="close"
                  color="muted"
                  label={t('removeSearch', { query })}
                  onPress={() => removeEntry(entry)}
                />
              }
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
