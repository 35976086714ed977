import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ErrorBanner } from '@/components/ErrorBanner';
import { OfflineNotice } from '@/components/OfflineNotice';
import { shareLink } from '@/components/share-actions';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/services/network/useIsOnline';
import type { SetlistLinkControls } from './useSetlistLink';

function ActiveLink({ url, link }: { url: string; link: SetlistLinkControls }): ReactElement {
  const { t } = useTranslation('community');
  const [isConfirming, setIsConfirming] = useState(false);

  function revokeLink(): void {
    setIsConfirming(false);
    link.revokeLink();
  }

  return (
    <>
      <Text selectable variant="small" className="rounded-field bg-page px-3 py-2">
        {url}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button
          icon="share"
          label={t('share.shareLink')}
          onPress={() => shareLink(url)}
          className="grow"
        />
        <Button
          variant="text"
          isDestructive
          label={t('share.revokeLink')}
          isLoading={link.isBusy}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmDialog
        icon="link-off"
        title={t('share.revokeTitle')}
        message={t('share.revokeMessage')}
        confirmLabel={t('share.revokeConfirm')}
        isDestructive
        isOpen={isConfirming}
        onConfirm={revokeLink}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function PrivateLinkSection({ link }: { link: SetlistLinkControls }): ReactElement {
  const { t } = useTranslation('community');
  const isOnline = useIsOnline();
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <Text role="heading" aria-level={3} variant="subtitle">
          {t('share.linkTitle')}
        </Text>
        <Text variant="small" color="muted">
          {t('share.linkMessage')}
        </Text>
      </View>
      <OfflineNotice message={t('share.offline')} />
      {isOnline && <ErrorBanner error={link.error} />}
      {link.url ? (
        <ActiveLink url={link.url} link={link} />
      ) : (
        <Button
          icon="link"
          label={t('share.createLink')}
          isLoading={link.isBusy}
          disabled={!isOnline}
          onPress={link.createLink}
        />
      )}
    </Card>
  );
}
