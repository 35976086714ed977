import { canRomanize } from '@stuti/core/scripts/romanize';
import type { LyricScript } from '@stuti/types';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { showSnackbar } from '@/components/snackbar-store';
import { Text } from '@/components/Text';
import { usePreferences } from '@/services/preferences/preferences-store';
import { ChordToggle } from '../song/ChordToggle';
import { ScriptControl } from '../song/ScriptControl';
import type { PrintContent } from './print-types';
import { printer } from './printer';

interface PrintSheetProps extends PrintContent {
  isOpen: boolean;
  onClose: () => void;
  initialScript?: LyricScript;
  initialShowsChords?: boolean;
}

function PrintForm({
  title,
  subtitle,
  items,
  onClose,
  initialScript,
  initialShowsChords = true,
}: PrintSheetProps): ReactElement {
  const { t } = useTranslation('print');
  const { t: translateSong } = useTranslation('song');
  const { accidentalPref: preference, lyricScript } = usePreferences();
  const hasBandDetails = items.some(
    ({ song, keyOverride, note }) => song.hasChords || keyOverride || note,
  );
  const [showsChords, setShowsChords] = useState(hasBandDetails && initialShowsChords);
  const [script, setScript] = useState(initialScript ?? lyricScript);
  const { printHtml, savePdf } = printer;

  const job = useMutation({
    async mutationFn(sendDocument: (html: string, title: string) => Promise<void>) {
      const { createPrintDocument } = await import('./print-document');
      const options = { showsChords, script, preference, t: translateSong };
      const html = await createPrintDocument({ title, subtitle, items }, options);
      // On iOS an open sheet would cover the system's dialog.
      onClose();
      await sendDocument(html, title);
    },
    onError: () => showSnackbar(t('failed')),
  });

  return (
    <>
      {hasBandDetails && <ChordToggle showsChords={showsChords} onChange={setShowsChords} />}
      {items.some(({ song }) => canRomanize(song.language)) && (
        <ScriptControl value={script} onChange={setScript} />
      )}
      <Text variant="small" color="muted">
        {showsChords ? t('chordSheetHint') : t('lyricSheetHint')}
        {savePdf ? '' : ` ${t('browserHint')}`}
      </Text>
      <Button
        icon="print"
        label={t('print')}
        isLoading={job.isPending}
        disabled={items.length === 0}
        onPress={() => job.mutate(printHtml)}
      />
      {savePdf && (
        <Button
          variant="tonal"
          icon="picture-as-pdf"
          label={t('savePdf')}
          disabled={job.isPending || items.length === 0}
          onPress={() => job.mutate(savePdf)}
        />
      )}
    </>
  );
}

export function PrintSheet(props: PrintSheetProps): ReactElement {
  const { t } = useTranslation('print');
  return (
    <Sheet title={t('title')} isOpen={props.isOpen} onClose={props.onClose}>
      <PrintForm {...props} />
    </Sheet>
  );
}
