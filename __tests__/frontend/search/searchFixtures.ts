import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Camp } from '@sunweeks/domain/camp';
import type { SearchLocation } from '@sunweeks/domain/searchQuery';
import { buildCamp } from '../../support/campBuilders';
import type { TestDevice } from '../../support/testDevice';

const MILES_PER_LATITUDE_DEGREE = 69.09;

/** Builds a camp `distanceMiles` north of `location`. */
export function buildNearbyCamp(
  { zip, lat, lng }: SearchLocation,
  name: string,
  distanceMiles: number,
  overrides: Partial<Camp> = {},
) {
  const id = `${zip}-${name.replaceAll(' ', '-')}`;
  return buildCamp({
    id,
    name,
    zip,
    lat: lat + distanceMiles / MILES_PER_LATITUDE_DEGREE,
    lng,
    ...overrides,
  });
}

/** Builds "Camp 1", "Camp 2" and so on, each a tenth of a mile further from `location`. */
export function buildNumberedCamps(location: SearchLocation, campCount: number) {
  return Array.from({ length: campCount }, (_value, index) =>
    buildNearbyCamp(location, `Camp ${index + 1}`, (index + 1) / 10),
  );
}

/** Returns the names on the visible cards, read from their hearts. */
export function listCardNames() {
  return screen
    .queryAllByLabelText(/^(Save|Unsave) /)
    .map(heart => heart.props.accessibilityLabel.replace(/^\w+ /, ''));
}

export async function expectCardNames(expectedNames: string[]) {
  await waitFor(() => expect(listCardNames()).toEqual(expectedNames));
}

/** Includes the camps whose cards the virtualised list has not mounted. */
export function countLoadedCamps() {
  return screen.getByLabelText('Search results').props.data.length;
}

export async function reachListEnd() {
  await act(async () => fireEvent(screen.getByLabelText('Search results'), 'endReached'));
}

export async function pullToRefresh() {
  await act(() => screen.getByLabelText('Search results').props.refreshControl.props.onRefresh());
}

/** Holds the server's response to the next search until `release` is called. */
export function holdNextSearch(device: TestDevice) {
  const { catalog } = device.services;
  const { searchCamps } = catalog;
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  const answered = new Promise<void>(resolve => {
    catalog.searchCamps = async request => {
      catalog.searchCamps = searchCamps;
      const response = await searchCamps(request);
      resolve();
      await released;
      return response;
    };
  });
  return { answered, release };
}
