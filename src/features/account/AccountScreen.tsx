import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Columns } from '@/components/Columns';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useSession } from '@/services/session/useSession';
import { DeleteAccountRow } from './DeleteAccountRow';
import { DisplaySettings } from './DisplaySettings';
import { DownloadDataRow } from './DownloadDataRow';
import { EraseDeviceRow } from './EraseDeviceRow';
import { GuestCard } from './GuestCard';
import { LanguageSettings } from './LanguageSettings';
import { MemberCard } from './MemberCard';
import { SessionExpiredBanner } from './SessionExpiredBanner';
import { SignOutRow } from './SignOutRow';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'legal']);
  const router = useRouter();
  const { user } = useSession();

  return (
    <Screen title={t('title')} width="columns" backHref="/library">
      {user ? <MemberCard user={user} /> : <GuestCard />}
      <SessionExpiredBanner />
      <Columns>
        <Column>
          <LanguageSettings />
          <DisplaySettings />
        </Column>
        <Column>
          <ListGroup title={t('about.title')}>
            <ListRow
              icon="info-outline"
              title={t('legal:credits.title')}
              onPress={() => router.push('/credits')}
            />
            <ListRow
              icon="lock-outline"
              title={t('legal:privacy.title')}
              onPress={() => router.push('/privacy')}
            />
          </ListGroup>
          <ListGroup title={t('data.title')}>
            {user ? (
              <>
                <DownloadDataRow />
                <SignOutRow />
                <DeleteAccountRow />
              </>
            ) : (
              <EraseDeviceRow />
            )}
          </ListGroup>
        </Column>
      </Columns>
    </Screen>
  );
}
