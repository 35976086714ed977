import type { strings } from '@/i18n/locales/en';

interface CollectionCredit {
  name: string;
  repository: string;
  rights: keyof typeof strings.legal.credits.rights;
}

export const COLLECTION_CREDITS: CollectionCredit[] = [
  { name: 'Worship Commons', repository: 'ChurchApps/WorshipCommonsContent', rights: 'public' },
  { name: 'Christ in Song (1908)', repository: 'GospelSounders/adventhymnals', rights: 'public' },
  { name: 'Free Hymns', repository: 'freehymns/hymns', rights: 'public' },
  { name: 'Christmas Songs', repository: 'pathawks/Christmas-Songs', rights: 'public' },
  {
    name: 'Geethangalum Keerthanaigalum',
    repository: 'sab221b/geethangalum-keerthanaigalum',
    rights: 'probablyPublic',
  },
  { name: 'CSI Kannada Hymns', repository: 'Reynold29/csi-hymns-vault', rights: 'probablyPublic' },
  { name: 'Songs of Zion', repository: 'ghostEncoder/SongsOfZion', rights: 'unknown' },
  {
    name: 'Nepali Christian Songs',
    repository: 'sujanay/Nepali-christian-songs-slides',
    rights: 'unknown',
  },
  {
    name: 'Spiritual Hymns',
    repository: 'nazarethsamuel36-max/Spiritual-HYMNS-setlist',
    rights: 'unknown',
  },
];

/** Names, authors and licences are proper names, so they are not translated. */
export const ASSET_CREDITS = {
  chords: [
    { name: 'chords-db', author: 'David Rubert', license: 'MIT' },
    { name: 'Tonal', author: 'danigb', license: 'MIT' },
  ],
  fonts: [
    { name: 'Lora', author: 'The Lora Project Authors', license: 'OFL-1.1' },
    { name: 'Inter', author: 'The Inter Project Authors', license: 'OFL-1.1' },
    { name: 'Noto Sans', author: 'The Noto Project Authors', license: 'OFL-1.1' },
    { name: 'Material Icons', author: 'Google', license: 'Apache-2.0' },
  ],
};
