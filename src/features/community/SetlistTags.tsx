import type { SetlistHeading } from '@stuti/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '@/components/Tag';
import { useLanguageName } from '@/i18n/useLanguageName';

interface SetlistTagsProps {
  setlist: SetlistHeading;
  itemCount: number;
  /** Further tags. */
  children?: ReactNode;
}

export function SetlistTags({ setlist, itemCount, children }: SetlistTagsProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const getLanguageName = useLanguageName();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Tag label={t('common:songCount', { count: itemCount })} />
      {setlist.language ? <Tag label={getLanguageName(setlist.language)} /> : null}
      {setlist.copyCount > 0 && (
        <Tag icon="content-copy" label={t('copyCount', { count: setlist.copyCount })} />
      )}
      {children}
    </View>
  );
}
