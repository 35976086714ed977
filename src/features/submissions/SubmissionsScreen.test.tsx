import { fireEvent, screen } from 'expo-router/testing-library';
import { renderScreen } from '../../../test/native/render-screen';
import { pressButton } from '../../../test/native/user-actions';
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

describe('withdrawing a pending contribution', () => {
  let api, id;
  beforeEach(async () => {
    await renderScreen(<SubmissionsScreen />, {
      role: 'editor',
      async prepare({ services }) {
        const songDraft = { title: 'Valley Bells', language: 'en', body: 'Bells ring' };
        ({ api } = services);
        ({ id } = await api.submissions.createContribution({ songDraft }));
      },
    });
    await pressButton('Withdraw');
  });

  const confirmWithdrawal = () => fireEvent.press(screen.getAllByText('Withdraw').at(-1));

  test('waits for a confirmation', async () => {
    await pressButton('Cancel');
    expect(await api.submissions.getContribution(id)).toMatchObject({ status: 'pending' });
  });

  test('leaves it in the list, to be sent again', async () => {
    confirmWithdrawal();
    expect(await screen.findByText('Edit and send again')).toBeOnTheScreen();
  });

  test('shows the error when an editor has decided first', async () => {
    await api.review.approveSubmission(id);
    confirmWithdrawal();
    expect(await screen.findByText('An editor has already reviewed this.')).toBeOnTheScreen();
  });
});
