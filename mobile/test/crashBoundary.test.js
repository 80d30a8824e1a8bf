import { i18n } from '@dangbeon/locales';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { renderScreenBoundary } from '../src/components/account/CrashBoundary';
import { reportError } from '../src/device/errorReporting';
import { restartApp } from '../src/device/restartApp';

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('../src/device/errorReporting');
jest.mock('../src/device/restartApp');

const renderError = new Error('Render failed');

function CrashingScreen() {
  throw renderError;
}

function renderCrashingScreen({ canGoBack }) {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const navigation = { canGoBack: () => canGoBack, goBack: jest.fn() };
  const boundary = renderScreenBoundary({ navigation, children: <CrashingScreen /> });
  render(<I18nextProvider i18n={i18n}>{boundary}</I18nextProvider>);
  return navigation;
}

test('a crashed screen leads back to the previous one', () => {
  const navigation = renderCrashingScreen({ canGoBack: true });
  fireEvent.press(screen.getByText('Go back'));
  expect(navigation.goBack).toHaveBeenCalled();
});

test('a crashed first screen offers a restart', () => {
  renderCrashingScreen({ canGoBack: false });
  fireEvent.press(screen.getByText('Restart the app'));
  expect(restartApp).toHaveBeenCalled();
});

test('the crash is reported', () => {
  renderCrashingScreen({ canGoBack: true });
  expect(reportError).toHaveBeenCalledWith(renderError);
});
