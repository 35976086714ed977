import type { LanguageQuestion } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Text } from '@/components/Text';
import { LanguageField } from '@/features/song-form/LanguageField';
import { useLanguageName } from '@/i18n/useLanguageName';
import { useCurationMutation } from '../useCurationQueries';

interface LanguageQuestionCardProps {
  batchId: string;
  question: LanguageQuestion;
}

export function LanguageQuestionCard({
  batchId,
  question,
}: LanguageQuestionCardProps): ReactElement {
  const { candidates, songCount } = question;
  const { t } = useTranslation('curation');
  const getLanguageName = useLanguageName();
  const languageChange = useCurationMutation((api, language: string) =>
    api.setLanguage(batchId, { language, candidates }),
  );
  const title = t('language.question', { count: songCount });
  return (
    <Card className="gap-2">
      <Text variant="label">{title}</Text>
      {candidates.length > 0 ? (
        <ChipRow label={title} isWrapped>
          {candidates.map((code) => (
            <Chip
              key={code}
              label={getLanguageName(code)}
              isSelected={code === question.language}
              onPress={() => languageChange.mutate(code)}
            />
          ))}
        </ChipRow>
      ) : (
        <LanguageField value={question.language} onChange={languageChange.mutate} />
      )}
      <Text variant="caption" color="muted">
        {t('language.hint')}
      </Text>
      <ErrorBanner error={languageChange.error} />
    </Card>
  );
}
