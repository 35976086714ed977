import { listChangedFields } from '@stuti/core/submissions/song-draft';
import { rightsStatementSchema } from '@stuti/core/submissions/submission-schemas';
import { RIGHTS_STATEMENTS, type ContributionContent, type SongDraft } from '@stuti/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { mixed } from 'yup';
import { SelectField } from '@/components/SelectField';
import { useMemberAction } from '@/features/account/useMemberAction';
import { DraftNotice } from '@/features/song-form/DraftNotice';
import {
  songFormSchema,
  toSongDraft,
  toSongFormValues,
  translateSongFormError,
} from '@/features/song-form/song-form-values';
import { SongFormScreen } from '@/features/song-form/SongFormScreen';
import { useDraftForm } from '@/features/song-form/useDraftForm';
import { useServices } from '@/services/services';
import { useSubmissionSent } from '../useSubmissionSent';

const newSongSchema = songFormSchema.shape({ rightsStatement: rightsStatementSchema.required() });
const correctionSchema = songFormSchema.shape({
  baseDraft: mixed<SongDraft>()
    .required()
    .test((baseDraft, { parent }) => listChangedFields(baseDraft, parent).length > 0),
});

export type ContributionMode = 'song' | 'correction' | 'chords';

interface ContributionFormProps {
  mode: ContributionMode;
  draftName: string;
  initialContent: ContributionContent;
}

export function ContributionForm({
  mode,
  draftName,
  initialContent,
}: ContributionFormProps): ReactElement {
  const { t } = useTranslation('submissions');
  const { api } = useServices();
  const { songDraft, targetSongId, baseDraft, rightsStatement } = initialContent;
  // `baseDraft` is a form value, so a restored draft keeps the version that it was written against.
  const [initialValues] = useState(() => ({
    ...toSongFormValues(songDraft),
    baseDraft,
    rightsStatement,
  }));
  const form = useDraftForm({
    draftName,
    initialValues,
    schema: targetSongId ? correctionSchema : newSongSchema,
    translateError(error) {
      if (error.path === 'rightsStatement') return t('validation.rights');
      return error.path === 'baseDraft' ? t('validation.unchanged') : translateSongFormError(error);
    },
    onSubmit: (values, id) =>
      api.submissions.createContribution({
        id,
        targetSongId,
        songDraft: toSongDraft(values),
        baseDraft: values.baseDraft,
        rightsStatement: values.rightsStatement,
      }),
    onSubmitted: useSubmissionSent(),
  });
  const submitAsMember = useMemberAction(form.submit, { needsServer: true });

  return (
    <SongFormScreen
      title={t(`contribute.${mode}`)}
      backHref={targetSongId ? `/song/${targetSongId}` : '/library'}
      form={form}
      initialTool={mode === 'chords' ? 'chords' : 'text'}
      notice={<DraftNotice form={form} />}
      submitLabel={t('contribute.submit')}
      onSubmit={submitAsMember}
    >
      {!targetSongId && (
        <SelectField
          {...form.bindValue('rightsStatement')}
          label={t('rights.label')}
          options={RIGHTS_STATEMENTS.map((value) => ({ value, label: t(`rights.${value}`) }))}
        />
      )}
    </SongFormScreen>
  );
}
