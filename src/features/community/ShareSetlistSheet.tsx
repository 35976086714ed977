import type { Setlist } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { shareMessage } from '@/components/share-actions';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { PrivateLinkSection } from './PrivateLinkSection';
import { useSetlistLink } from './useSetlistLink';
import { useSetlistText } from './useSetlistText';

interface ShareSetlistSheetProps {
  setlist: Setlist;
  isOpen: boolean;
  onClose: () => void;
}

function ShareOptions({ setlist }: { setlist: Setlist }): ReactElement {
  const { t } = useTranslation('community');
  const link = useSetlistLink(setlist.id);
  const text = useSetlistText(setlist, link.url);
  const hasNotes = setlist.notes !== '' || setlist.items.some((item) => item.note !== '');

  return (
    <>
      {hasNotes && (
        <Banner
          icon={setlist.sharesNotes ? 'visibility' : 'lock-outline'}
          message={t(setlist.sharesNotes ? 'share.notesShared' : 'share.notesPrivate')}
        />
      )}
      <PrivateLinkSection link={link} />
      <Card className="gap-3">
        <Text role="heading" aria-level={3} variant="subtitle">
          {t('share.textTitle')}
        </Text>
        <Button
          variant="tonal"
          icon="chat-bubble-outline"
          label={t('share.shareText')}
          onPress={() => shareMessage(text)}
        />
        <Text selectable variant="small" className="rounded-field bg-page px-3 py-2">
          {text}
        </Text>
      </Card>
    </>
  );
}

export function ShareSetlistSheet({
  setlist,
  isOpen,
  onClose,
}: ShareSetlistSheetProps): ReactElement {
  const { t } = useTranslation('community');
  return (
    <Sheet title={t('share.title')} isOpen={isOpen} onClose={onClose}>
      <ShareOptions setlist={setlist} />
    </Sheet>
  );
}
