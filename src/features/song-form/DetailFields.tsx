import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { FieldRow } from '@/components/FieldRow';
import { SectionHeader } from '@/components/SectionHeader';
import { SelectField } from '@/components/SelectField';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { KeyField } from './KeyField';
import type { SongForm } from './song-form-values';
import { TagsField } from './TagsField';

const COMMON_TIME_SIGNATURES = [
  '4/4',
  '3/4',
  '2/4',
  '6/8',
  '2/2',
  '3/2',
  '5/4',
  '6/4',
  '5/8',
  '7/8',
  '9/8',
  '12/8',
];
const NAME_FIELDS = ['artists', 'songwriters'] as const;

function TimeSignatureField({ form }: { form: SongForm }): ReactElement {
  const { t } = useTranslation('submissions');
  const { timeSignature } = form.values;
  const signatures = [...new Set(['', ...COMMON_TIME_SIGNATURES, timeSignature ?? ''])];
  return (
    <SelectField
      label={t('fields.timeSignature')}
      placeholder={t('form.unknown')}
      options={signatures.map((value) => ({ value, label: value || t('form.unknown') }))}
      value={timeSignature}
      onChange={(value) => void form.setFieldValue('timeSignature', value || null)}
    />
  );
}

function RareFields({ form }: { form: SongForm }): ReactElement {
  const { t } = useTranslation('submissions');
  const [isExpanded, setIsExpanded] = useState(false);
  const { altTitles, tempoBpm, orderText, copyright } = form.values;
  if (!isExpanded && (altTitles || tempoBpm || orderText || copyright)) setIsExpanded(true);

  if (!isExpanded) {
    return (
      <Button
        variant="text"
        trailingIcon="expand-more"
        label={t('form.moreDetails')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <FieldRow>
        <TextField
          {...form.bindText('orderText')}
          label={t('fields.order')}
          placeholder="V1 C V2 C"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          {...form.bindText('tempoBpm')}
          label={t('fields.tempoBpm')}
          inputMode="numeric"
        />
      </FieldRow>
      <TextField
        {...form.bindText('altTitles')}
        label={t('fields.altTitles')}
        hint={t('form.altTitlesHint')}
        multiline
        numberOfLines={1}
      />
      <TextField {...form.bindText('copyright')} label={t('fields.copyright')} />
    </>
  );
}

export function DetailFields({ form }: { form: SongForm }): ReactElement {
  const { t } = useTranslation('submissions');
  return (
    <>
      <View>
        <SectionHeader title={t('form.details')} />
        <Text variant="small" color="muted">
          {t('form.detailsHint')}
        </Text>
      </View>
      {NAME_FIELDS.map((name) => (
        <TextField
          key={name}
          {...form.bindText(name)}
          label={t(`fields.${name}`)}
          placeholder={t('form.namesHint')}
          autoCapitalize="words"
        />
      ))}
      <FieldRow>
        <KeyField form={form} />
        <TimeSignatureField form={form} />
      </FieldRow>
      <TextField
        {...form.bindText('capo')}
        label={t('fields.capo')}
        hint={t('form.capoHint')}
        inputMode="numeric"
      />
      <TextField {...form.bindText('year')} label={t('fields.year')} inputMode="numeric" />
      <TagsField
        topics={form.values.topics}
        onChange={(topics) => void form.setFieldValue('topics', topics)}
      />
      <RareFields form={form} />
    </>
  );
}
