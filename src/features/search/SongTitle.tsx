import type { SongSummary } from '@stuti/types';
import type { ReactElement } from 'react';
import { SongText, type SongTextProps } from './SongText';

interface SongTitleProps extends Omit<SongTextProps, 'text' | 'language'> {
  song: Pick<SongSummary, 'title' | 'language'>;
}

/** Renders two lines when the preferred script is "both", so its parent must be a column. */
export function SongTitle({ song, ...textProps }: SongTitleProps): ReactElement {
  return (
    <SongText
      face="serifBold"
      numberOfLines={3}
      {...textProps}
      text={song.title}
      language={song.language}
    />
  );
}
