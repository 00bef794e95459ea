import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ConfigurationErrorScreen } from '../../../src/screens/startup/ConfigurationErrorScreen';
import { ErrorBoundary } from '../../../src/screens/startup/ErrorBoundary';

function renderWithInsets(element) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      {element}
    </SafeAreaInsetsContext>,
  );
}

describe('ErrorBoundary', () => {
  let shouldThrow;

  function UnreliableScreen() {
    if (shouldThrow) {
      throw new Error('Render failure');
    }
    return <Text>Recovered</Text>;
  }

  beforeEach(() => {
    shouldThrow = true;
    jest.spyOn(console, 'error').mockImplementation(() => {});
    renderWithInsets(
      <ErrorBoundary>
        <UnreliableScreen />
      </ErrorBoundary>,
    );
  });

  it('replaces a screen that throws', () => {
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('renders the screen again on retry', () => {
    shouldThrow = false;

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});

describe('ConfigurationErrorScreen', () => {
  it('names the missing variables', () => {
    renderWithInsets(<ConfigurationErrorScreen variableNames={['FIREBASE_API_KEY']} />);

    expect(screen.getByText('Missing or invalid in .env: FIREBASE_API_KEY')).toBeOnTheScreen();
  });
});
