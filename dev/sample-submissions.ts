import { createSongDraft } from '@stuti/core/submissions/song-draft';
import type { ContributionContent, SuggestionContent } from '@stuti/types';
import { KIRAN, MEMBER, PRIYA, type SampleAccount } from './sample-accounts';
import { SAMPLE_SONGS } from './samples/sample-songs';

type SampleSubmission = { submitter: SampleAccount } & (
  | { kind: 'suggestion'; content: SuggestionContent }
  | { kind: 'contribution'; content: ContributionContent }
);

const NEW_SONG_DRAFT = createSongDraft({
  title: 'Bread Enough for Today',
  language: 'en',
  songwriters: ['Stuti (model-written sample)'],
  originalKey: 'C',
  timeSignature: '4/4',
  topics: ['Communion', 'Thanksgiving'],
  body: `{verse 1}
[C]Empty baskets, [F]open hands, we [C]gather at Your [G]door
[Am]You have never [F]turned away the [G]hungry or the [C]poor

{chorus}
[F]Bread enough for [C]today, [F]light enough for the [G]way
[Am]All we need, You [F]give us, Lord, and [G]thanks is all we [C]say`,
});

const [CORRECTED_SONG] = SAMPLE_SONGS;
const BASE_DRAFT = createSongDraft(CORRECTED_SONG);

/** One of each kind that an editor reviews. */
export const SAMPLE_SUBMISSIONS: SampleSubmission[] = [
  {
    submitter: MEMBER,
    kind: 'contribution',
    content: {
      songDraft: NEW_SONG_DRAFT,
      targetSongId: null,
      baseDraft: null,
      rightsStatement: 'public-domain',
    },
  },
  {
    submitter: PRIYA,
    kind: 'contribution',
    content: {
      songDraft: { ...BASE_DRAFT, body: BASE_DRAFT.body.replace('[Em]night', '[Em7]night') },
      targetSongId: CORRECTED_SONG.id,
      baseDraft: BASE_DRAFT,
      rightsStatement: null,
    },
  },
  {
    submitter: KIRAN,
    kind: 'suggestion',
    content: {
      title: 'కోతకాలపు కృతజ్ఞత',
      artist: null,
      year: null,
      language: 'te',
      note: 'We sing this at our harvest festival, and have only a handwritten copy.',
      lyrics: '',
    },
  },
];
