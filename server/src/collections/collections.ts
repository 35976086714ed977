import { OperatorError } from '../operations/operator-error';
import type { Collection } from './collection';
import { christInSong } from './sources/christ-in-song';
import { christmasSongs } from './sources/christmas-songs';
import { csiKannada } from './sources/csi-kannada';
import { freeHymns } from './sources/free-hymns';
import { geethangalum } from './sources/geethangalum';
import { nepaliSongs } from './sources/nepali-songs';
import { songsOfZion } from './sources/songs-of-zion';
import { spiritualHymns } from './sources/spiritual-hymns';
import { worshipCommons } from './sources/worship-commons';

/** In the order of installation, which puts those with the fewest files first. */
export const COLLECTIONS: Collection[] = [
  csiKannada,
  christmasSongs,
  geethangalum,
  christInSong,
  freeHymns,
  worshipCommons,
  spiritualHymns,
  nepaliSongs,
  songsOfZion,
];

/** With no names, selects the public-domain collections. The others need a name and a permission. */
export function selectCollections(names: string[], permission?: string): Collection[] {
  if (names.length === 0) return COLLECTIONS.filter(({ rights }) => rights === 'public-domain');
  const collections = [...new Set(names.map(getCollection))];
  const restrictedCollection = collections.find(({ rights }) => rights === 'unknown');
  if (restrictedCollection && !permission) {
    throw new OperatorError(
      `The rights to ${restrictedCollection.name} are unknown. Install it with --permission "<who allowed it, and when>".`,
    );
  }
  return collections;
}

function getCollection(name: string): Collection {
  const collection = COLLECTIONS.find((candidate) =>
    [candidate.name, candidate.repository.toLowerCase()].includes(name.toLowerCase()),
  );
  if (collection) return collection;
  const knownNames = COLLECTIONS.map((candidate) => candidate.name).join(', ');
  throw new OperatorError(`Unknown collection "${name}". Choose from: ${knownNames}.`);
}
