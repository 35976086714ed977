import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { ASSET_CREDITS, COLLECTION_CREDITS } from './credits';
import { LegalSection } from './LegalSection';

const ASSET_KINDS = ['chords', 'fonts'] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <Screen title={t('credits.title')} backHref="/library">
      <LegalSection title={t('credits.songs')} body={t('credits.songsBody')}>
        <ListGroup>
          {COLLECTION_CREDITS.map(({ name, repository, rights }) => (
            <ListRow
              key={repository}
              title={name}
              subtitle={`${repository.split('/')[0]} · ${t(`credits.rights.${rights}`)}`}
              onPress={() => Linking.openURL(`https://github.com/${repository}`)}
            />
          ))}
        </ListGroup>
      </LegalSection>
      {ASSET_KINDS.map((kind) => (
        <LegalSection key={kind} title={t(`credits.${kind}`)}>
          <ListGroup>
            {ASSET_CREDITS[kind].map(({ name, author, license }) => (
              <ListRow key={name} title={name} subtitle={author} value={license} />
            ))}
          </ListGroup>
        </LegalSection>
      ))}
      <LegalSection title={t('credits.modelWritten')} body={t('credits.modelWrittenBody')} />
      <View className="items-center gap-2 pt-4">
        <Logo size={48} />
        <Text variant="small" color="muted">
          {t('credits.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
    </Screen>
  );
}
