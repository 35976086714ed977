import type { ValueCount } from '@stuti/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { openSongList } from './open-song-list';

const COLLAPSED_ROW_COUNT = 4;

export function HymnBookList({ books }: { books: ValueCount[] }): ReactElement | null {
  const { t } = useTranslation(['browse', 'common']);
  const [isExpanded, setIsExpanded] = useState(false);
  if (books.length === 0) return null;
  const largestFirst = [...books].sort((left, right) => right.songCount - left.songCount);
  const visibleBooks = isExpanded ? largestFirst : largestFirst.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Section title={t('hymnBooks')}>
      <ListGroup>
        {visibleBooks.map(({ value, songCount }) => (
          <ListRow
            key={value}
            icon="menu-book"
            title={value}
            subtitle={t('common:songCount', { count: songCount })}
            onPress={() => openSongList({ parameter: 'book', value })}
          />
        ))}
      </ListGroup>
      {visibleBooks.length < books.length && (
        <Button
          variant="text"
          label={t('moreBooks')}
          trailingIcon="expand-more"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
