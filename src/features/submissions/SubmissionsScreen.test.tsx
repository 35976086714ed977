import { fireEvent, screen } from 'expo-router/testing-library';
import { renderScreen } from '../../../test/native/render-screen';
import { SubmissionsScreen } from './SubmissionsScreen';

test('a guest is invited to sign in', async () => {
  await renderScreen(<SubmissionsScreen />);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(screen).toHavePathname('/sign-in');
});

test('a member without submissions is invited to contribute', async () => {
  await renderScreen(<SubmissionsScreen />, { role: 'member' });
  fireEvent.press(await screen.findByText('Contribute a song'));
  expect(screen).toHavePathname('/contribute');
});

test("a rejected suggestion shows the editor's reason", async () => {
  await renderScreen(<SubmissionsScreen />, {
    role: 'editor',
    async prepare({ services: { api } }) {
      const { id } = await api.submissions.createSuggestion({ title: 'Valley Bells' });
      await api.review.rejectSubmission(id, 'Still under copyright');
    },
  });
  expect(await screen.findByLabelText('Valley Bells')).toHaveTextContent(
    /Rejected.*Still under copyright/,
  );
});

test('an approved contribution opens its song', async () => {
  let songId;
  await renderScreen(<SubmissionsScreen />, {
    role: 'editor',
    async prepare({ services: { api } }) {
      const songDraft = { title: 'Valley Bells', language: 'en', body: 'Bells ring' };
      const { id } = await api.submissions.createContribution({ songDraft });
      ({ songId } = await api.review.approveSubmission(id));
    },
  });
  fireEvent.press(await screen.findByText('Open the song'));
  expect(screen).toHavePathname(`/song/${songId}`);
});
