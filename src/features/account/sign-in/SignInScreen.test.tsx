import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button } from '@/components/Button';
import { ApiError } from '@/services/api/api-error';
import { useSession } from '@/services/session/useSession';
import { renderScreen } from '../../../../test/native/render-screen';
import { createWrongCode } from '../../../../test/support/wrong-code';
import { useMemberAction } from '../useMemberAction';
import { SignInScreen } from './SignInScreen';

const EMAIL = 'ravi@stuti.test';

function MemberButton({ onAction }) {
  const { user } = useSession();
  const runAction = useMemberAction(() => onAction(user?.email));
  return <Button label="Member action" onPress={runAction} />;
}

async function pressMemberActionAsGuest(preferences = {}) {
  const onAction = jest.fn();
  const backend = await renderScreen(<MemberButton onAction={onAction} />, {
    preferences,
    routes: { 'sign-in': SignInScreen },
  });
  fireEvent.press(screen.getByText('Member action'));
  return { ...backend, onAction };
}

async function submitEmail(email = EMAIL) {
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  fireEvent.press(await screen.findByText('Send code'));
}

async function enterCode(getCode: (email: string) => string) {
  await submitEmail();
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), getCode(EMAIL));
}

test("a guest's action runs once after sign-in, as the member", async () => {
  const { getLatestCode, onAction } = await pressMemberActionAsGuest();
  await enterCode(getLatestCode);
  await waitFor(() => expect(onAction.mock.calls).toEqual([[EMAIL]]));
});

test('going back without signing in cancels the action', async () => {
  const { onAction } = await pressMemberActionAsGuest();
  fireEvent.press(await screen.findByLabelText('Back'));
  await screen.findByText('Member action');
  expect(onAction).not.toHaveBeenCalled();
});

test("a new account starts with the guest's preferences", async () => {
  const { getLatestCode, services } = await pressMemberActionAsGuest({ songLanguages: ['te'] });
  await enterCode(getLatestCode);
  await screen.findByText('Member action');
  expect(await services.api.account.getUser()).toMatchObject({ preferredLanguages: ['te'] });
});

test('a malformed email gets an error beside the field', async () => {
  await pressMemberActionAsGuest();
  await submitEmail('ravi@stuti');
  expect(await screen.findByText('Enter a valid email address.')).toBeOnTheScreen();
});

test('a wrong code shows an error and leaves the user a guest', async () => {
  const { getLatestCode, services } = await pressMemberActionAsGuest();
  await enterCode((email) => createWrongCode(getLatestCode(email)));
  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  expect(services.session.store.getState().user).toBeNull();
});

test('an unreachable server shows an error and keeps the typed email', async () => {
  const { services } = await pressMemberActionAsGuest();
  jest.spyOn(services.api.account, 'requestCode').mockRejectedValue(new ApiError(0, 'network', ''));
  await submitEmail();
  expect(await screen.findByText(/Couldn’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});
