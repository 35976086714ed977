import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from '@/components/Button';
import { renderScreen } from '../../../test/native/render-screen';
import { createFixedSession } from '../../../test/stand-ins/fixed-session';
import { useMemberAction } from './useMemberAction';

function MemberButton({ action, needsServer }) {
  return <Button label="Member action" onPress={useMemberAction(action, { needsServer })} />;
}

async function pressAsMember({ isExpired, needsServer }) {
  const action = jest.fn();
  const session = createFixedSession();
  session.store.setState({ isExpired });
  await renderScreen(<MemberButton action={action} needsServer={needsServer} />, {
    prepare({ services }) {
      services.session = session;
    },
  });
  fireEvent.press(screen.getByText('Member action'));
  return action;
}

test("a member's action runs at once", async () => {
  expect(await pressAsMember({ isExpired: false, needsServer: true })).toHaveBeenCalledTimes(1);
});

test('an action that can be queued still runs after the session expired', async () => {
  expect(await pressAsMember({ isExpired: true, needsServer: false })).toHaveBeenCalledTimes(1);
});

test('an action that needs the server opens sign-in after the session expired', async () => {
  expect(await pressAsMember({ isExpired: true, needsServer: true })).not.toHaveBeenCalled();
  expect(screen).toHavePathname('/sign-in');
});
