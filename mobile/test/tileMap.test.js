import { i18n } from '@dangbeon/locales';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Suspense } from 'react';
import { I18nextProvider } from 'react-i18next';
import TileMap from '../src/components/map/TileMap';

jest.mock('@rnmapbox/maps', () => {
  const { createElement } = jest.requireActual('react');
  let hasAccessToken = false;
  return {
    Camera: 'Camera',
    CircleLayer: 'CircleLayer',
    FillLayer: 'FillLayer',
    LineLayer: 'LineLayer',
    ShapeSource: (props) => createElement('ShapeSource', { ...props, testID: props.id }),
    MapView(props) {
      if (!hasAccessToken) throw new Error('MapView mounted before setAccessToken resolved');
      return createElement('MapView', props);
    },
    async setAccessToken() {
      await Promise.resolve();
      hasAccessToken = true;
    },
    setTelemetryEnabled: jest.fn(),
  };
});

const CENTER = { lat: 37.5623, lng: 126.9255 };

async function renderMap() {
  const handlers = { onPressPin: jest.fn(), onPressPoint: jest.fn(), onLoadError: jest.fn() };
  await renderAsync(
    <I18nextProvider i18n={i18n}>
      <Suspense>
        <TileMap
          accessToken="token"
          center={CENTER}
          radiusM={100}
          viewCenter={CENTER}
          viewRadiusM={200}
          pins={[{ id: 'store-1', lat: 37.563, lng: 126.926 }]}
          {...handlers}
        />
      </Suspense>
    </I18nextProvider>,
  );
  return handlers;
}

test('a tap on the map reports its latitude and longitude', async () => {
  const { onPressPoint } = await renderMap();
  fireEvent(screen.getByLabelText('Map'), 'press', { geometry: { coordinates: [126.9, 37.5] } });
  expect(onPressPoint).toHaveBeenCalledWith({ lat: 37.5, lng: 126.9 });
});

test('a tap that hits the main pin and a store selects the store', async () => {
  const { onPressPin } = await renderMap();
  const pinSource = screen.getByTestId('pins');
  fireEvent(pinSource, 'press', { features: pinSource.props.shape.features });
  expect(onPressPin).toHaveBeenCalledWith('store-1');
});

test('a loading error is reported, so that the plain plot can replace the map', async () => {
  const { onLoadError } = await renderMap();
  fireEvent(screen.getByLabelText('Map'), 'mapLoadingError');
  expect(onLoadError).toHaveBeenCalled();
});
