import type { SongDraft } from '@stuti/formats/draft/song-draft';
import type { SongRights } from '@stuti/types';

export interface RepositoryFile {
  path: string;
  text: string;
}

/** A Git repository at one commit. */
export interface Repository {
  /** The paths of all files below `directory`, from the root. '' is the root. */
  listFiles(directory: string): Promise<string[]>;
  readFiles(paths: string[]): Promise<RepositoryFile[]>;
}

export interface CollectionSong {
  /** Unique in the collection. The song's id derives from it, so it must never change. */
  path: string;
  draft: SongDraft;
  /** Why the song is left out, if it is. */
  exclusionReason?: string;
}

export interface Collection {
  /** The name that the `install` command takes. */
  name: string;
  description: string;
  /** "owner/name" on GitHub, and the `source` of its songs. */
  repository: string;
  commit: string;
  credit: string;
  rights: Exclude<SongRights, 'permission'>;
  rightsNote: string;
  readSongs(repository: Repository): Promise<CollectionSong[]>;
}

export async function readMatchingFiles(
  repository: Repository,
  directory: string,
  pathPattern: RegExp,
): Promise<RepositoryFile[]> {
  const paths = await repository.listFiles(directory);
  return repository.readFiles(paths.filter((path) => pathPattern.test(path)));
}
