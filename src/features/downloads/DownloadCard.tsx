import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/i18n/error-message';
import { useLanguageName } from '@/i18n/useLanguageName';
import { ApiError } from '@/services/api/api-error';
import { useDownloadManager } from '@/services/downloads/useDownloadManager';
import { useIsOnline } from '@/services/network/useIsOnline';
import type { DownloadItem } from './download-items';
import { DownloadSummary } from './DownloadSummary';

const ACTIONS = {
  available: { name: 'download', icon: 'download' },
  downloading: { name: 'pause', icon: 'pause' },
  paused: { name: 'resume', icon: 'play-arrow' },
  outdated: { name: 'update', icon: 'refresh' },
  updating: { name: 'pause', icon: 'pause' },
  ready: null,
} as const;

interface DownloadCardProps {
  item: DownloadItem;
  onRemove: () => void;
}

export function DownloadCard({ item, onRemove }: DownloadCardProps): ReactElement {
  const { t } = useTranslation('downloads');
  const manager = useDownloadManager();
  const isOnline = useIsOnline();
  const { status, offer, error } = item;
  const language = useLanguageName()(item.language);
  const action = ACTIONS[status];
  const isRunning = action?.name === 'pause';

  return (
    <Card accessibilityLabel={language} className="grow justify-center gap-3">
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className="shrink grow basis-[8rem] gap-1">
          <Text variant="subtitle">{language}</Text>
          <DownloadSummary item={item} />
          {status === 'ready' && (
            <Tag label={t('status.ready')} icon="offline-pin" tone="success" />
          )}
          {(status === 'paused' || status === 'outdated' || status === 'updating') && (
            <Tag label={t(`status.${status}`)} />
          )}
        </View>
        <View className="max-w-full flex-row items-center gap-1">
          {action && (
            <Button
              variant="tonal"
              icon={action.icon}
              label={t(`actions.${action.name}`)}
              accessibilityLabel={t(`labels.${action.name}`, { language })}
              disabled={!isOnline && !isRunning}
              onPress={() =>
                isRunning
                  ? manager.pauseDownload(item.language)
                  : manager.downloadLanguage(item.language)
              }
            />
          )}
          {status !== 'available' && (
            <IconButton
              icon="delete-outline"
              label={t('labels.remove', { language })}
              onPress={onRemove}
            />
          )}
        </View>
      </View>
      {offer && (status === 'downloading' || status === 'paused') && (
        <ProgressBar
          label={t('labels.progress', { language })}
          progress={item.storedCount / offer.songCount}
        />
      )}
      {error !== undefined && isOnline && (
        <Banner
          tone="error"
          message={error instanceof ApiError ? getErrorMessage(error) : t('storageError')}
        />
      )}
    </Card>
  );
}
