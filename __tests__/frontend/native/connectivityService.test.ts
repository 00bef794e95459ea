import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createConnectivityService } from '../../../src/services/native/connectivityService';

const mockNetInfoListeners = new Set();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: listener => {
    mockNetInfoListeners.add(listener);
    return () => mockNetInfoListeners.delete(listener);
  },
}));

function emitConnectionStates(connectionStates) {
  for (const isConnected of connectionStates) {
    // With its reachability check disabled, NetInfo always reports false on iOS.
    mockNetInfoListeners.forEach(listener => listener({ isConnected, isInternetReachable: false }));
  }
}

function recordOnlineStates() {
  const onlineStates = [];
  const unsubscribe = createConnectivityService().subscribe(isOnline =>
    onlineStates.push(isOnline),
  );
  return { onlineStates, unsubscribe };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockNetInfoListeners.clear();
});

describe('createConnectivityService', () => {
  it('reports each change once', () => {
    const { onlineStates } = recordOnlineStates();

    emitConnectionStates([true, true, false, false, true]);

    expect(onlineStates).toEqual([true, false, true]);
  });

  it('does not report an unknown state as offline', () => {
    const { onlineStates } = recordOnlineStates();

    emitConnectionStates([null, true, null]);

    expect(onlineStates).toEqual([true]);
  });

  it('reports nothing after unsubscribing', () => {
    const { onlineStates, unsubscribe } = recordOnlineStates();

    unsubscribe();
    emitConnectionStates([true]);

    expect(onlineStates).toEqual([]);
  });

  it('refreshes the state when the app returns to the foreground', () => {
    recordOnlineStates();
    const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

    handleAppStateChange('background');
    handleAppStateChange('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });

  it('disables the reachability requests', () => {
    createConnectivityService();
    const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;

    expect(configuration.reachabilityShouldRun()).toBe(false);
  });
});
