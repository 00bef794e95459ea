import { Fragment } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { MapViewProps } from '../../../src/services/mapView';
import { ServiceError } from '../../../src/services/serviceError';
import {
  fillField,
  pressControl,
  renderSignedInApp,
  setDeviceOnline,
} from '../../support/renderApp';
import { seedCamps } from '../../support/seedCamps';
import { buildNearbyCamp, buildNumberedCamps, expectCardNames } from './searchFixtures';

const RENO = { zip: '89501', lat: 39.53, lng: -119.81 };
const NETWORK_ERROR = new ServiceError('network', 'The request failed');

// Only the numbered camps are on the first page.
beforeAll(() =>
  seedCamps([
    ...buildNumberedCamps(RENO, 20),
    buildNearbyCamp(RENO, 'Venue Arts', -15),
    buildNearbyCamp(RENO, 'Venue Chess', -15),
    buildNearbyCamp(RENO, 'Desert Band', 20, { activities: ['music'] }),
  ]),
);

function TestMapView({ markers, ...mapProps }: MapViewProps) {
  return (
    <View testID="map" {...mapProps}>
      {markers.map(({ key, element }) => (
        <Fragment key={key}>{element}</Fragment>
      ))}
    </View>
  );
}

async function renderSearch() {
  const { device } = await renderSignedInApp({ location: RENO }, { MapView: TestMapView });
  await screen.findByText('23 camps');
  return device;
}

async function renderMap() {
  const device = await renderSearch();
  await pressControl('Map');
  await screen.findByLabelText('Music camp, 20 mi');
  return device;
}

it('opens the card of a pin beyond the loaded pages', async () => {
  await renderMap();

  await pressControl('Music camp, 20 mi');

  await expectCardNames(['Desert Band']);
});

it('opens a carousel for the camps of one venue', async () => {
  await renderMap();

  await pressControl('2 camps at one location, 15 mi');

  await expectCardNames(['Venue Arts', 'Venue Chess']);
  expect(screen.getByText('1 of 2 camps here')).toBeOnTheScreen();
});

it('zooms in on a cluster until it splits', async () => {
  await renderMap();

  await pressControl(/^Zoom in on 20 camps/);

  expect(screen.getByTestId('map').props.camera.zoom).toBe(11);
  expect(screen.getAllByLabelText(/^Zoom in on/)).toHaveLength(2);
});

it('replaces the pins and closes the card for a new query', async () => {
  await renderMap();
  await pressControl('Music camp, 20 mi');
  await expectCardNames(['Desert Band']);

  await fillField('Search camps', 'chess');

  await screen.findByLabelText('STEM camp, 15 mi');
  await expectCardNames([]);
});

it("retries a pin's camp that failed to load", async () => {
  const device = await renderMap();
  jest.spyOn(device.services.catalog, 'fetchCamps').mockRejectedValueOnce(NETWORK_ERROR);
  await pressControl('Music camp, 20 mi');
  await screen.findByText("We couldn't load this camp.");

  await pressControl('Try again');

  await expectCardNames(['Desert Band']);
});

it("says so when a pin's camp has left the catalog", async () => {
  const device = await renderMap();
  jest.spyOn(device.services.catalog, 'fetchCamps').mockResolvedValueOnce([]);

  await pressControl('Music camp, 20 mi');

  expect(await screen.findByText('This camp is no longer listed.')).toBeOnTheScreen();
});

it('retries pins that failed to load', async () => {
  const device = await renderSearch();
  jest.spyOn(device.services.catalog, 'searchCamps').mockRejectedValueOnce(NETWORK_ERROR);
  await pressControl('Map');

  await pressControl('Try again');

  expect(await screen.findByLabelText('Music camp, 20 mi')).toBeOnTheScreen();
});

it('says so when the matches exceed the pins', async () => {
  const { catalog } = (await renderMap()).services;
  const { searchCamps } = catalog;
  catalog.searchCamps = async request => ({ ...(await searchCamps(request)), total_count: 2340 });

  await fillField('Search camps', 'camp');

  expect(await screen.findByText(/^Showing the nearest 2,000 of 2,340 camps/)).toBeOnTheScreen();
});

it('offers the list when the map has no token or tiles', async () => {
  await renderMap();

  await act(async () => fireEvent(screen.getByTestId('map'), 'unavailable'));
  await screen.findByText("The map isn't available right now");
  await pressControl('Show the list');

  expect(screen.getByText('23 camps')).toBeOnTheScreen();
});

it("returns to the list with Android's back button", async () => {
  await renderSearch();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await pressControl('Map');
  platform.restore();

  await act(async () => addEventListener.mock.lastCall[1]());

  expect(screen.getByText('23 camps')).toBeOnTheScreen();
});

it('says that it needs a connection when it opens offline, and loads once it has one', async () => {
  const device = await renderSearch();
  await setDeviceOnline(device, false);
  await pressControl('Map');
  await screen.findByText('The map needs a connection');

  await setDeviceOnline(device, true);

  expect(await screen.findByLabelText('Music camp, 20 mi')).toBeOnTheScreen();
});
