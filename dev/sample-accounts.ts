import type { SetlistInput, User } from '@stuti/types';
import { SAMPLE_SONGS } from './samples/sample-songs';

export type SampleAccount = Pick<User, 'email' | 'displayName' | 'role'>;

interface SampleSetlist {
  owner: SampleAccount;
  input: SetlistInput;
  copiers: SampleAccount[];
}

export const MEMBER: SampleAccount = {
  email: 'member@stuti.test',
  displayName: 'Anita Thomas',
  role: 'member',
};
const EDITOR: SampleAccount = {
  email: 'editor@stuti.test',
  displayName: 'Daniel Raj',
  role: 'editor',
};
export const PRIYA: SampleAccount = {
  email: 'priya@stuti.test',
  displayName: 'Priya Selvam',
  role: 'member',
};
export const KIRAN: SampleAccount = {
  email: 'kiran@stuti.test',
  displayName: 'Kiran Babu',
  role: 'member',
};
const SUNITA: SampleAccount = {
  email: 'sunita@stuti.test',
  displayName: 'Sunita Gaikwad',
  role: 'member',
};
const BIKASH: SampleAccount = {
  email: 'bikash@stuti.test',
  displayName: 'Bikash Rai',
  role: 'member',
};

/** They sign in like anyone else, with the code that arrives in the development mailbox. */
export const DEV_LOGINS = [MEMBER, EDITOR];

function createPublicInput(name: string, songIndexes: number[]): SetlistInput {
  const items = songIndexes.map((index) => ({ songId: SAMPLE_SONGS[index].id }));
  return { name, visibility: 'public', items };
}

const ANNOTATED_INPUT: SetlistInput = {
  name: 'Communion Sunday',
  visibility: 'public',
  sharesNotes: true,
  notes: 'Start bright, and grow quieter towards the table.',
  items: [
    { songId: SAMPLE_SONGS[2].id, note: 'Full band from the intro' },
    { songId: SAMPLE_SONGS[0].id, keyOverride: 'A', note: 'Same key, so go straight in' },
    { songId: SAMPLE_SONGS[5].id, note: 'Piano only' },
    { songId: SAMPLE_SONGS[7].id, keyOverride: 'C' },
  ],
};

export const SAMPLE_SETLISTS: SampleSetlist[] = [
  { owner: EDITOR, input: ANNOTATED_INPUT, copiers: [PRIYA, KIRAN, SUNITA, BIKASH] },
  {
    owner: PRIYA,
    input: createPublicInput('ஞாயிறு காலை ஆராதனை', [40, 42, 47, 46, 49]),
    copiers: [EDITOR, KIRAN, SUNITA],
  },
  {
    owner: SUNITA,
    input: createPublicInput('रविवार की आराधना', [10, 12, 17, 19]),
    copiers: [KIRAN, BIKASH],
  },
  { owner: KIRAN, input: createPublicInput('కృతజ్ఞతా కూడిక', [30, 35, 38, 39]), copiers: [PRIYA] },
  { owner: SUNITA, input: createPublicInput('नाताळची उपासना', [27, 21, 29]), copiers: [] },
  { owner: BIKASH, input: createPublicInput('शनिबारको सङ्गति', [50, 52, 57, 55]), copiers: [] },
  {
    owner: MEMBER,
    input: createPublicInput('Carols in six languages', [1, 8, 11, 21, 31, 41, 51]),
    copiers: [PRIYA, BIKASH],
  },
];
