import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { SAMPLE_SONGS } from '../../../dev/samples/sample-songs';
import { renderScreen } from '../../../test/native/render-screen';
import { typeText } from '../../../test/native/user-actions';
import { EditSubmissionScreen } from './EditSubmissionScreen';
import { ReviewQueueScreen } from './ReviewQueueScreen';
import { ReviewSubmissionScreen } from './ReviewSubmissionScreen';

const [SONG] = SAMPLE_SONGS;
const ID = '5ab00000-0000-4000-8000-000000000001';
const DRAFT = { title: 'Valley Bells', language: 'en', body: 'Bells ring' };

const sendSong = (api) => api.submissions.createContribution({ id: ID, songDraft: DRAFT });
const sendCorrection = (api, changes, id) =>
  api.submissions.createContribution({
    id,
    targetSongId: SONG.id,
    songDraft: { ...SONG, ...changes },
  });

async function sendConflictingCorrection(api) {
  await sendCorrection(api, { year: 1900, tempoBpm: 50 }, ID);
  await api.review.approveSubmission((await sendCorrection(api, { year: 1950 })).id);
}

async function renderReview(element, sendSubmission) {
  const { services } = await renderScreen(element, {
    role: 'editor',
    params: { id: ID },
    prepare: (backend) => sendSubmission?.(backend.services.api),
  });
  return services.api;
}

async function submitDecision(api, buttonLabel) {
  fireEvent.press(await screen.findByText(buttonLabel));
  await waitFor(() => expect(screen).toHavePathname('/review'));
  return (await api.review.getDetail(ID)).submission;
}

describe('the queue', () => {
  test('says so when nothing is waiting', async () => {
    await renderReview(<ReviewQueueScreen />);
    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  test('opens a submission', async () => {
    await renderReview(<ReviewQueueScreen />, sendSong);
    fireEvent.press(await screen.findByText(DRAFT.title));
    expect(screen).toHavePathname(`/review/${ID}`);
  });
});

describe('a submission', () => {
  test('can be approved', async () => {
    const api = await renderReview(<ReviewSubmissionScreen />, sendSong);
    expect(await submitDecision(api, 'Approve')).toMatchObject({ status: 'approved' });
  });

  test('says so when its sender has withdrawn it', async () => {
    const api = await renderReview(<ReviewSubmissionScreen />, sendSong);
    const approveButton = await screen.findByText('Approve');
    await api.submissions.withdrawSubmission(ID);
    fireEvent.press(approveButton);
    await screen.findByText('Withdrawn');
    expect(screen.getByText('The sender has withdrawn this.')).toBeOnTheScreen();
  });

  test('shows the decision of an editor who acted first', async () => {
    const api = await renderReview(<ReviewSubmissionScreen />, sendSong);
    const approveButton = await screen.findByText('Approve');
    await api.review.rejectSubmission(ID, 'Incomplete');
    fireEvent.press(approveButton);
    expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  });

  test('that suggests an existing song can be linked to it', async () => {
    const api = await renderReview(<ReviewSubmissionScreen />, ({ submissions }) =>
      submissions.createSuggestion({ id: ID, title: SONG.title }),
    );
    expect(await submitDecision(api, 'This is the song')).toMatchObject({
      status: 'added',
      songId: SONG.id,
    });
  });

  test('that conflicts with a newer edit must be edited first', async () => {
    await renderReview(<ReviewSubmissionScreen />, sendConflictingCorrection);
    await screen.findByText('Edit first');
    expect(screen.queryByText('Approve')).toBeNull();
  });
});

describe('editing first', () => {
  test("publishes the editor's changes", async () => {
    const api = await renderReview(<EditSubmissionScreen />, sendSong);
    await typeText('Title', 'Evening Bells');
    const { songId } = await submitDecision(api, 'Approve');
    expect(await api.catalog.getSong(songId)).toMatchObject({ title: 'Evening Bells' });
  });

  test("turns a suggestion's lyrics into a song", async () => {
    const suggestion = {
      id: ID,
      title: DRAFT.title,
      language: 'en',
      lyrics: 'Chorus:\nBells ring',
    };
    const api = await renderReview(<EditSubmissionScreen />, ({ submissions }) =>
      submissions.createSuggestion(suggestion),
    );
    const { songId } = await submitDecision(api, 'Approve');
    expect(await api.catalog.getSong(songId)).toMatchObject({ body: '{chorus}\nBells ring' });
  });

  test('lists only the conflicting changes to carry over', async () => {
    await renderReview(<EditSubmissionScreen />, sendConflictingCorrection);
    expect(await screen.findByLabelText(/^Added/)).toHaveTextContent(/1900/);
  });
});
