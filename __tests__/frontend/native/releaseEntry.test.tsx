import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

jest.mock('react-native-config', () => ({ Config: {} }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// These modules import native modules, and a build without configuration uses neither.
jest.mock('../../../App', () => ({}));
jest.mock('../../../src/services/native/createNativeServices', () => ({}));

describe('a release build without its configuration', () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  beforeAll(() => {
    jest.requireActual('../../../index');
  });

  it('logs the missing variable names', () => {
    expect(logError).toHaveBeenCalledWith(
      expect.stringContaining('Missing or invalid .env variables: FIREBASE_API_KEY, '),
    );
  });

  it('shows the missing variable names', () => {
    const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'Sunweeks');
    const Root = getRootComponent();

    render(<Root />);

    expect(screen.getByText(/FIREBASE_API_KEY/)).toBeOnTheScreen();
  });
});
