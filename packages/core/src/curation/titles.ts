import { foldDigits } from '../search/fold-text';
import { getSoundKey } from '../search/sound-key';
import type { SongText } from './song-profile';

function getTitleKey(title: string): string {
  return getSoundKey(title) + foldDigits(title).replace(/\D/g, '');
}

function getTitleKeys({ title, altTitles }: SongText): string[] {
  return [title, ...altTitles].map(getTitleKey).filter(Boolean);
}

export function haveSameTitle(left: SongText, right: SongText): boolean {
  const leftKeys = getTitleKeys(left);
  return getTitleKeys(right).some((key) => leftKeys.includes(key));
}
