import { formatOrder } from '@stuti/core/setlists/order-text';
import type { QueuedEdit } from '@stuti/core/sync/edit-queue';
import type { UserData } from '@stuti/core/sync/user-data';
import type {
  FavoriteChange,
  ItemFields,
  RefusalCode,
  SetlistChange,
  SetlistFields,
  UserDataChange,
} from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { joinDetails } from '@/i18n/join-details';
import { useDateFormat } from '@/i18n/useDateFormat';
import { useSongs } from '@/services/songs/useSong';
import { useSyncState } from '@/services/sync/useSyncEngine';
import { useKeyLabel } from '../song/useKeyLabel';

function findSongId(change: UserDataChange, data: UserData): string | undefined {
  if ('songId' in change) return change.songId;
  if (!('itemId' in change)) return undefined;
  return data.setlists.get(change.setlistId)?.items.find(({ id }) => id === change.itemId)?.songId;
}

type DescribedChange = SetlistChange | FavoriteChange;

function getDescriptionKey(
  change: DescribedChange,
): DescribedChange['type'] | 'moveItem' | 'removeFavorite' {
  if (change.type === 'updateItem' && change.fields.sortKey) return 'moveItem';
  if (change.type === 'setFavorite' && !change.isFavorite) return 'removeFavorite';
  return change.type;
}

/** The entered values, selectable, so that the text of a refused edit can be copied. */
function FieldValues({
  fields,
}: {
  fields: Partial<SetlistFields & ItemFields>;
}): ReactElement | null {
  const { t } = useTranslation('setlists');
  const { formatServiceDate } = useDateFormat();
  const getKeyLabel = useKeyLabel();
  const details = joinDetails([
    fields.name,
    fields.serviceDate && formatServiceDate(fields.serviceDate),
    fields.visibility && t(`visibility.${fields.visibility}`),
    fields.keyOverride && getKeyLabel(fields.keyOverride),
    fields.order && formatOrder(fields.order),
    fields.notes,
    fields.note,
  ]);
  if (!details) return null;
  return (
    <Text selectable variant="small" color="muted">
      {details}
    </Text>
  );
}

export function EditRow({
  edit,
}: {
  edit: QueuedEdit & { code?: RefusalCode };
}): ReactElement | null {
  const { t } = useTranslation(['sync', 'common']);
  const { change, setlistName, code } = edit;
  const songId = useSyncState(({ data }) => findSongId(change, data));
  const [song] = useSongs(songId ? [songId] : []).values();
  if ('kind' in change) return null;

  return (
    <Card className="gap-1">
      {setlistName ? (
        <Text variant="caption" color="muted">
          {setlistName}
        </Text>
      ) : null}
      <Text>
        {t(`changes.${getDescriptionKey(change)}`, {
          song: song?.title ?? t('changes.unknownSong'),
        })}
      </Text>
      {'fields' in change && <FieldValues fields={change.fields} />}
      {code && (
        <Text variant="small" color="error">
          {code === 'invalid_input' ? t('common:errors.invalid_input') : t(`errors.${code}`)}
        </Text>
      )}
    </Card>
  );
}
