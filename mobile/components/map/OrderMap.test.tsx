import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import type { Order } from '@partner/domain/contract/orders';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import MapView, { Marker, Polyline, UrlTile } from 'react-native-maps';
import '@/locales/i18n';
import { OrderMap } from './OrderMap';

const mockBuild = { nativeMap: true };
const mockState = {
  position: { lat: 24.99, lng: 88.13 },
  connection: 'connected',
  config: { mapboxToken: 'pk.test' },
};

jest.mock('@/hooks/useAppState', () => ({
  useAppState: (select: (state: unknown) => unknown) => select(mockState),
}));
jest.mock('@/hooks/useToday', () => ({ useToday: () => '2027-01-06' }));
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
jest.mock('@react-native-async-storage/async-storage', () => ({ getItem: async () => 'en' }));
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ top: 24 }) }));
jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: mockBuild };
  },
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: ({ children }: { children: unknown }) => children,
  Marker: () => null,
  Polyline: () => null,
  UrlTile: () => null,
}));

const order = {
  pickupLat: 25,
  pickupLng: 88.14,
  dropLat: 25.02,
  dropLng: 88.17,
  polyline: [{ lat: 25.02, lng: 88.14 }],
} as Order;
const fetchTile = jest.fn<(url: string) => Promise<{ ok: boolean }>>();

async function showMap() {
  const queries = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  render(
    <QueryClientProvider client={queries}>
      <OrderMap order={order} leg="pickup" />
    </QueryClientProvider>,
  );
  fireEvent(screen.UNSAFE_getAllByType(View)[0]!, 'layout', {
    nativeEvent: { layout: { width: 360, height: 420 } },
  });
  await waitFor(() => expect(queries.isFetching()).toBe(0));
}

function expectSketch() {
  expect(screen.getByLabelText('Sketch of the route')).toBeTruthy();
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
}

beforeEach(() => {
  mockBuild.nativeMap = true;
  mockState.connection = 'connected';
  globalThis.fetch = fetchTile.mockReset().mockResolvedValue({ ok: true }) as unknown as typeof fetch;
});
afterEach(() => void jest.restoreAllMocks());

it("draws Mapbox's tiles in place of Google's, with their credit and the stored route", async () => {
  await showMap();
  await screen.findByText('© Mapbox © OpenStreetMap');
  expect(screen.UNSAFE_getByType(MapView).props.mapType).toBe('none');
  expect(screen.UNSAFE_getByType(UrlTile).props).toMatchObject({
    urlTemplate:
      'https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/256/{z}/{x}/{y}?access_token=pk.test',
    tileSize: 256,
  });
  expect(screen.UNSAFE_getAllByType(Polyline)[0]?.props.coordinates).toContainEqual({
    latitude: 25.02,
    longitude: 88.14,
  });
  expect(screen.UNSAFE_getAllByType(Marker)).toHaveLength(3);
});

it('never mounts the native map on an Android build without a Google key, where it would crash', async () => {
  mockBuild.nativeMap = false;
  await showMap();
  expectSketch();
  expect(fetchTile).not.toHaveBeenCalled();
});

it("needs no key on iOS, and replaces Apple's map", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockBuild.nativeMap = false;
  await showMap();
  await screen.findByText('© Mapbox © OpenStreetMap');
  expect(screen.UNSAFE_getByType(UrlTile).props.shouldReplaceMapContent).toBe(true);
});

it('keeps the sketch when the one tile that it tries is refused', async () => {
  fetchTile.mockResolvedValue({ ok: false });
  await showMap();
  expect(fetchTile.mock.calls).toEqual([[expect.stringContaining('/256/0/0/0?')]]);
  expectSketch();
});

it('keeps the sketch without signal', async () => {
  mockState.connection = 'disconnected';
  await showMap();
  expectSketch();
});
