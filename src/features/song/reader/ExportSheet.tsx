import { EXPORT_FORMAT_NAMES, EXPORT_FORMATS, type ExportFormat, type Song } from '@stuti/types';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { showSnackbar } from '@/components/snackbar-store';
import { saveFile } from '@/services/device/sharing';

interface ExportSheetProps {
  song: Song;
  onClose: () => void;
}

export function ExportSheet({ song, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation('song');
  const { mutate: exportSong } = useMutation({
    async mutationFn(format: ExportFormat) {
      onClose();
      const { writeSongFile } = await import('@stuti/formats/write-song-file');
      await saveFile(writeSongFile(song, format));
    },
    onError: () => showSnackbar(t('export.failed')),
  });
  return (
    <Sheet title={t('export.title')} isOpen onClose={onClose}>
      <ListGroup>
        {EXPORT_FORMATS.map((format) => (
          <ListRow
            key={format}
            icon="description"
            title={EXPORT_FORMAT_NAMES[format]}
            onPress={() => exportSong(format)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
