import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createMapView } from '../../../src/services/native/createMapView';

jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  MapView: 'MapView',
  MarkerView: 'MarkerView',
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
}));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const CAMERA = { center: { lat: 45, lng: -93 }, zoom: 9 };
const setCamera = jest.fn();

async function renderMap({ accessToken = 'pk.token', ...propOverrides } = {}) {
  const MapView = createMapView({ accessToken });
  const props = {
    camera: CAMERA,
    markers: [],
    isInteractive: true,
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    onUnavailable: jest.fn(),
    ...propOverrides,
  };
  render(<MapView {...props} />, { createNodeMock: () => ({ setCamera }) });
  await act(() => jest.runAllTimersAsync());
  return {
    ...props,
    updateProps: changedProps => screen.rerender(<MapView {...props} {...changedProps} />),
  };
}

function getNativeMap() {
  return screen.UNSAFE_getByType('MapView');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

afterEach(() => jest.useRealTimers());

describe('initialization', () => {
  it('disables telemetry', async () => {
    await renderMap();

    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  it('creates no native map until the access token is set', async () => {
    jest.mocked(setAccessToken).mockReturnValueOnce(new Promise(() => {}));

    await renderMap();

    expect(screen.toJSON()).toBeNull();
    expect(setTelemetryEnabled).not.toHaveBeenCalled();
  });
});

describe('availability', () => {
  it('is unavailable without an access token', async () => {
    const { onUnavailable } = await renderMap({ accessToken: null });

    expect(onUnavailable).toHaveBeenCalledTimes(1);
    expect(screen.toJSON()).toBeNull();
  });

  it('is unavailable when setting the access token fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.mocked(setAccessToken).mockRejectedValueOnce(new Error('Native module failure'));

    const { onUnavailable } = await renderMap();

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('reports the errors of the initial load once', async () => {
    const { onUnavailable } = await renderMap();

    fireEvent(getNativeMap(), 'mapLoadingError');
    fireEvent(getNativeMap(), 'mapLoadingError');

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('stays available when a tile fails after the initial load', async () => {
    const { onUnavailable } = await renderMap();

    fireEvent(getNativeMap(), 'didFinishLoadingMap');
    fireEvent(getNativeMap(), 'mapLoadingError');

    expect(onUnavailable).not.toHaveBeenCalled();
  });
});

describe('camera', () => {
  it('starts at the given position, longitude first', async () => {
    await renderMap();

    expect(screen.UNSAFE_getByType('Camera').props.defaultSettings).toMatchObject({
      centerCoordinate: [-93, 45],
      zoomLevel: 9,
    });
  });

  it('does not move when another prop changes', async () => {
    const { updateProps } = await renderMap();

    updateProps({ bottomInset: 120 });

    expect(setCamera).not.toHaveBeenCalled();
  });

  it('moves when a different object has the same position', async () => {
    const { updateProps } = await renderMap();

    updateProps({ camera: { ...CAMERA } });

    expect(setCamera).toHaveBeenCalledWith({
      centerCoordinate: [-93, 45],
      zoomLevel: 9,
      animationMode: 'easeTo',
      animationDuration: 300,
    });
  });

  it('moves without an animation under reduced motion', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    const { updateProps } = await renderMap();

    updateProps({ camera: { ...CAMERA, zoom: 11 } });

    expect(setCamera).toHaveBeenCalledWith(expect.objectContaining({ animationDuration: 0 }));
  });

  it('reports only the last position of a gesture', async () => {
    const { onCameraChange } = await renderMap();

    fireEvent(getNativeMap(), 'cameraChanged', { properties: { center: [-93.1, 45.1], zoom: 10 } });
    fireEvent(getNativeMap(), 'cameraChanged', { properties: { center: [-93.2, 45.2], zoom: 11 } });
    jest.runAllTimers();

    expect(onCameraChange.mock.calls).toEqual([[{ center: { lat: 45.2, lng: -93.2 }, zoom: 11 }]]);
  });
});

describe('content', () => {
  it('draws a marker at its coordinates', async () => {
    const marker = { key: 'camp', coordinates: { lat: 44, lng: -92 }, element: <Text>3</Text> };

    await renderMap({ markers: [marker] });

    const markerView = screen.UNSAFE_getByType('MarkerView');
    expect(markerView).toHaveProp('coordinate', [-92, 44]);
    expect(markerView).toHaveTextContent('3');
  });

  it('reports a press on the map', async () => {
    const { onPress } = await renderMap();

    fireEvent.press(getNativeMap(), { type: 'Feature' });

    expect(onPress).toHaveBeenCalledWith();
  });

  it('keeps the logo and the attribution above the bottom overlay', async () => {
    await renderMap({ bottomInset: 120 });

    expect(getNativeMap().props).toMatchObject({
      logoPosition: { bottom: 128 },
      attributionPosition: { bottom: 128 },
    });
  });

  it('disables every gesture when it is not interactive', async () => {
    await renderMap({ isInteractive: false });

    expect(getNativeMap().props).toMatchObject({
      scrollEnabled: false,
      zoomEnabled: false,
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });
});
