import { isHiddenByReports } from '@stuti/core/community/community-rules';
import type { Setlist } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useDateFormat } from '@/i18n/useDateFormat';

/** The setlist's fields in a few lines, which leaves the screen to the songs. */
export function DetailsSummary({
  setlist,
  onEdit,
}: {
  setlist: Setlist;
  onEdit: () => void;
}): ReactElement {
  const { t } = useTranslation('setlists');
  const { formatServiceDate } = useDateFormat();
  const { serviceDate, visibility, notes } = setlist;
  const isPublic = visibility === 'public';

  return (
    <View className="-mt-2 gap-1">
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap gap-x-2">
          <Chip
            icon="event"
            label={serviceDate ? formatServiceDate(serviceDate) : t('editor.addDate')}
            onPress={onEdit}
          />
          <Chip
            icon={isPublic ? 'public' : 'lock-outline'}
            label={t(`visibility.${visibility}`)}
            onPress={onEdit}
          />
        </View>
        <IconButton icon="edit" color="primary" label={t('editor.editDetails')} onPress={onEdit} />
      </View>
      {notes ? (
        <Text variant="tagline" color="muted" numberOfLines={3}>
          {notes}
        </Text>
      ) : null}
      {isPublic && isHiddenByReports(setlist) && (
        <Banner icon="visibility-off" message={t('editor.hidden')} />
      )}
    </View>
  );
}
