import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/snackbar-store';
import { SwipeLinkRow } from '@/components/SwipeLinkRow';
import { useSavedLinks, type SavedLink } from '@/services/links/useSavedLinks';
import { useSession } from '@/services/session/useSession';
import { GroupHeading } from './GroupHeading';
import { useSetlistSummary } from './useSetlistSummary';

function SavedLinkRow({ token, setlist }: SavedLink): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { saveLink, removeLink } = useSavedLinks();
  const summary = useSetlistSummary(setlist);

  function removeWithUndo(): void {
    removeLink(token);
    showSnackbar(t('links.removed'), {
      label: t('common:actions.undo'),
      onPress: () => saveLink(token, setlist),
    });
  }

  return (
    <SwipeLinkRow
      icon="link"
      title={setlist.name}
      subtitle={summary}
      onPress={() => router.push(`/shared/${token}`)}
      removeLabel={t('links.remove', { name: setlist.name })}
      onRemove={removeWithUndo}
    />
  );
}

/** Other people's setlists whose private links were opened on this device. */
export function SavedLinkList(): ReactElement | null {
  const { t } = useTranslation('community');
  const { accountId } = useSession();
  const links = useSavedLinks().links.filter(({ setlist }) => setlist.ownerId !== accountId);
  if (links.length === 0) return null;
  return (
    <>
      <GroupHeading title={t('links.title')} />
      {links.map((link) => (
        <SavedLinkRow key={link.token} {...link} />
      ))}
    </>
  );
}
