import { screen } from '@testing-library/react-native';
import { mockError, mockPendingResponse, mockResponse } from './mockApi';
import { renderScreen, setOffline } from './renderScreen';
import { pressButton } from './userActions';

/**
 * Declares the tests of the states that every screen with a main query has. With `response` from
 * `route`, the screen shows `expectedText`. The other options are renderScreen's.
 */
export function describeQueryStates(
  Component,
  { route, response, expectedText, ...renderOptions },
) {
  describe(`states of ${route}`, () => {
    it('shows a skeleton while loading', async () => {
      mockPendingResponse(route);

      renderScreen(Component, renderOptions);

      expect(
        await screen.findByRole('progressbar', { name: 'Loading' }),
      ).toBeOnTheScreen();
    });

    it('loads on Retry after an error', async () => {
      mockError(route, 500, 'server_error');
      renderScreen(Component, renderOptions);
      await screen.findByText("We couldn't load this");
      mockResponse(route, response);

      await pressButton('Retry');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    });

    it('keeps its content under the banner when offline', async () => {
      mockResponse(route, response);
      renderScreen(Component, renderOptions);
      await screen.findByText(expectedText);

      setOffline();

      expect(screen.getByText(/^Offline · updated/)).toBeOnTheScreen();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('explains that nothing is cached when opened offline', async () => {
      setOffline();

      renderScreen(Component, renderOptions);

      expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    });
  });
}
