import { setlistFieldSchemas } from '@stuti/core/setlists/setlist-schema';
import type { Setlist, SetlistFields, SetlistVisibility } from '@stuti/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { DateField } from '@/components/DateField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useSetlistActions } from '@/services/sync/useSetlistActions';
import { AutosaveSheet } from './AutosaveSheet';
import type { EditorSheetProps } from './sheet-props';
import { createTextSaver, useAutosavedText } from './useAutosavedText';

function VisibilityField({ setlist }: { setlist: Setlist }): ReactElement {
  const { t } = useTranslation(['setlists', 'sync']);
  const { updateSetlist } = useSetlistActions();
  const [isRefused, setIsRefused] = useState(false);

  function changeVisibility(visibility: SetlistVisibility): void {
    const isAllowed = visibility === 'private' || setlist.items.length > 0;
    setIsRefused(!isAllowed);
    if (isAllowed) updateSetlist(setlist.id, { visibility });
  }

  return (
    <View className="gap-2">
      <SegmentedControl
        label={t('fields.visibility')}
        options={[
          { value: 'private', icon: 'lock-outline', label: t('visibility.private') },
          { value: 'public', icon: 'public', label: t('visibility.public') },
        ]}
        value={setlist.visibility}
        onChange={changeVisibility}
      />
      {isRefused ? (
        <Banner tone="error" message={t('sync:errors.setlist_empty')} />
      ) : (
        <Text variant="small" color="muted">
          {t(`fields.${setlist.visibility}Hint`)}
        </Text>
      )}
    </View>
  );
}

export function DetailsSheet({ setlist, onClose }: EditorSheetProps): ReactElement {
  const { t } = useTranslation('setlists');
  const { updateSetlist } = useSetlistActions();
  const saveFields = (fields: Partial<SetlistFields>): void => updateSetlist(setlist.id, fields);
  const nameField = useAutosavedText(
    setlist.name,
    createTextSaver(setlistFieldSchemas.name, (name) => saveFields({ name })),
  );
  const notesField = useAutosavedText(
    setlist.notes,
    createTextSaver(setlistFieldSchemas.notes, (notes) => saveFields({ notes })),
  );

  return (
    <AutosaveSheet title={t('editor.details')} fields={[nameField, notesField]} onClose={onClose}>
      <TextField label={t('fields.name')} {...nameField} />
      <DateField
        label={t('fields.serviceDate')}
        value={setlist.serviceDate}
        onChange={(serviceDate) => saveFields({ serviceDate })}
      />
      <TextField label={t('fields.notes')} multiline {...notesField} />
      <VisibilityField setlist={setlist} />
      <View className="-mx-4">
        <SwitchRow
          title={t('fields.sharesNotes')}
          subtitle={t('fields.sharesNotesHint')}
          value={setlist.sharesNotes}
          onChange={(sharesNotes) => saveFields({ sharesNotes })}
        />
      </View>
    </AutosaveSheet>
  );
}
