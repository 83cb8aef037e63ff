import { screen, waitFor } from '@testing-library/react-native';
import HomeScreen from '../../src/screens/dashboards/HomeScreen';
import { createFakePush } from '../fakes/createFakePush';
import { renderScreen } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

const PROMPT_TITLE = 'Hear from reception at once';

it.each([
  ['Turn on', 1],
  ['Not now', 0],
])(
  'closes on %s after %i system prompts',
  async (buttonName, expectedCount) => {
    const push = createFakePush('requestable');
    renderScreen(HomeScreen, { deviceServices: { push } });
    await screen.findByText(PROMPT_TITLE);

    await pressButton(buttonName);

    await waitFor(() =>
      expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen(),
    );
    expect(push.requestPermission).toHaveBeenCalledTimes(expectedCount);
  },
);
