import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Screen } from '@/components/Screen';
import { SessionExpiredBanner } from '@/features/account/SessionExpiredBanner';
import { useSession } from '@/services/session/useSession';
import { AccountCard } from './AccountCard';
import { LIBRARY_GROUPS } from './library-links';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation(['library', 'common', 'legal']);
  const router = useRouter();
  const { user } = useSession();
  const groups = LIBRARY_GROUPS.filter((group) => !group.isForEditors || user?.role === 'editor');

  return (
    <Screen title={t('common:tabs.library')} hasLargeTitle hasBackButton={false}>
      <OfflineNotice />
      <SessionExpiredBanner />
      <AccountCard />
      {groups.map((group) => (
        <ListGroup key={group.name} title={t(`groups.${group.name}`)}>
          {group.links
            .filter((link) => user || !link.isForMembers)
            .map(({ name, href, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`links.${name}`)}
                subtitle={t(`hints.${name}`)}
                onPress={() => router.push(href)}
              />
            ))}
        </ListGroup>
      ))}
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <Button
          variant="text"
          label={t('legal:credits.title')}
          onPress={() => router.push('/credits')}
        />
        <Button
          variant="text"
          label={t('legal:privacy.title')}
          onPress={() => router.push('/privacy')}
        />
      </View>
    </Screen>
  );
}
