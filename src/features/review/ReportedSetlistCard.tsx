import type { ReportedSetlist } from '@stuti/types';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { showSnackbar } from '@/components/snackbar-store';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { SharedItemRow } from '@/features/community/SharedItemRow';
import { invalidateQueries } from '@/services/query-keys';
import { useServices } from '@/services/services';

const ACTIONS = [
  { name: 'unpublishSetlist', variant: 'outlined', confirmation: 'setlistUnpublished' },
  { name: 'restoreSetlist', variant: 'tonal', confirmation: 'setlistRestored' },
] as const;

function SetlistActions({ setlistId }: { setlistId: string }): ReactElement {
  const { t } = useTranslation('submissions');
  const { api } = useServices();
  const queryClient = useQueryClient();
  const decision = useMutation({
    mutationFn: ({ name }: (typeof ACTIONS)[number]) => api.review[name](setlistId),
    onSuccess: (_result, { confirmation }) => showSnackbar(t(`review.${confirmation}`)),
    onSettled() {
      void invalidateQueries(queryClient, ['community']);
      return invalidateQueries(queryClient, ['submissions']);
    },
  });
  return (
    <ButtonRow error={decision.error}>
      {ACTIONS.map((action) => (
        <Button
          key={action.name}
          variant={action.variant}
          label={t(`review.${action.name}`)}
          disabled={decision.isPending}
          className="grow"
          onPress={() => decision.mutate(action)}
        />
      ))}
    </ButtonRow>
  );
}

export function ReportedSetlistCard({ setlist }: { setlist: ReportedSetlist }): ReactElement {
  const { t } = useTranslation('submissions');
  return (
    <Card accessibilityLabel={setlist.name} className="gap-3">
      <View className="gap-1">
        <Tag
          tone="error"
          icon="outlined-flag"
          label={t('review.reportCount', { count: setlist.reportCount })}
        />
        <Text variant="subtitle">{setlist.name}</Text>
        <Text variant="small" color="muted">
          {setlist.ownerName || t('review.unnamed')}
        </Text>
        {setlist.notes ? <Text>{setlist.notes}</Text> : null}
      </View>
      <View className="rounded-card bg-page">
        {setlist.items.map((item) => (
          <SharedItemRow key={item.id} item={item} />
        ))}
      </View>
      {[...new Set(setlist.reasons)].map((reason) => (
        <Text key={reason} variant="small" className="border-l-2 border-error pl-3">
          {reason}
        </Text>
      ))}
      <SetlistActions key={setlist.id} setlistId={setlist.id} />
    </Card>
  );
}
