import type { RevisionKind, SongRevision } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { joinDetails } from '@/i18n/join-details';
import { useDateFormat } from '@/i18n/useDateFormat';

const REVISION_ICONS: Record<RevisionKind, IconName> = {
  import: 'upload',
  contribution: 'edit-note',
  correction: 'spellcheck',
  edit: 'edit',
  hide: 'visibility-off',
  restore: 'visibility',
  revert: 'history',
  merge: 'call-merge',
  unmerge: 'call-split',
};

interface RevisionRowProps {
  revision: SongRevision;
  onPress: () => void;
}

export function RevisionRow({ revision, onPress }: RevisionRowProps): ReactElement {
  const { t } = useTranslation('curation');
  const { formatRelativeDate } = useDateFormat();
  const details = [formatRelativeDate(revision.song.updatedAt), revision.editorName];
  return (
    <ListGroup>
      <ListRow
        icon={REVISION_ICONS[revision.kind]}
        title={t(`revisions.kinds.${revision.kind}`)}
        subtitle={joinDetails(details)}
        onPress={onPress}
      />
    </ListGroup>
  );
}
