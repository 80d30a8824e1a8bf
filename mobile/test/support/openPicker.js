import { i18n } from '@dangbeon/locales';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

/** Renders a DateInput or TimeInput, opens its wheel picker and returns its `onChange` mock. */
export async function openPicker(Input, value) {
  const onChange = jest.fn();
  await renderAsync(
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <Input label="Start" value={value} onChange={onChange} />
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Choose: Start' }));
  return onChange;
}
