import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Column, Columns } from '@/components/Columns';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Screen } from '@/components/Screen';
import { SessionExpiredBanner } from '@/features/account/SessionExpiredBanner';
import { useSession } from '@/services/session/useSession';
import { AccountCard } from './AccountCard';
import { LINKS_BY_GROUP, type LibraryGroupName } from './library-links';

function LinkGroup({ name: groupName }: { name: LibraryGroupName }): ReactElement {
  const { t } = useTranslation('library');
  const router = useRouter();
  const { user } = useSession();
  const links = LINKS_BY_GROUP[groupName].filter((link) => user || !link.isForMembers);
  return (
    <ListGroup title={t(`groups.${groupName}`)}>
      {links.map(({ name, href, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`links.${name}`)}
          subtitle={t(`hints.${name}`)}
          onPress={() => router.push(href)}
        />
      ))}
    </ListGroup>
  );
}

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation(['common', 'legal']);
  const router = useRouter();
  const { user } = useSession();

  return (
    <Screen title={t('tabs.library')} hasLargeTitle hasBackButton={false} width="columns">
      <OfflineNotice />
      <SessionExpiredBanner />
      <AccountCard />
      <Columns>
        <Column>
          <LinkGroup name="songs" />
          <LinkGroup name="together" />
        </Column>
        <Column>
          <LinkGroup name="contribute" />
          {user?.role === 'editor' && <LinkGroup name="editor" />}
        </Column>
      </Columns>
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
