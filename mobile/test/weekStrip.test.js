import { i18n } from '@dangbeon/locales';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { ScrollView } from 'react-native';
import { WeekStrip } from '../src/components/schedule/WeekStrip';

jest.mock('@dangbeon/rules/holidays.js', () => ({ getHolidayKey: () => null }));

const WIDTH = 390;

/** The calendar puts its first week in the middle of 101 pages. */
const INITIAL_PAGE_INDEX = 50;

function fireLayout(element) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { width: WIDTH, height: 70 } } });
}

function scrollToPage(pager, pageIndex) {
  fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x: pageIndex * WIDTH, y: 0 } } });
}

async function renderStrip() {
  const handlers = { onChangeWeek: jest.fn(), onSelectDate: jest.fn() };
  const shifts = [{ date: '2027-03-09', start: '09:00', end: '13:00', breakMin: 0 }];
  render(
    <I18nextProvider i18n={i18n}>
      <WeekStrip weekStart="2027-03-08" shifts={shifts} {...handlers} />
    </I18nextProvider>,
  );
  // The first layout also loads the calendar library.
  await act(async () => fireLayout(screen.root));
  const pager = screen.UNSAFE_getByType(ScrollView);
  fireLayout(pager);
  scrollToPage(pager, INITIAL_PAGE_INDEX);
  // The pager renders its pages in a timer after its initial scroll.
  act(() => jest.advanceTimersByTime(100));
  return { ...handlers, pager };
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-08T08:00:00+09:00') }));
afterEach(() => jest.useRealTimers());

test('tapping a day selects its date', async () => {
  const { onSelectDate } = await renderStrip();
  fireEvent.press(screen.getByLabelText('Tue 9, 4 h'));
  expect(onSelectDate).toHaveBeenCalledWith('2027-03-09');
});

test('a swipe changes the week once it has settled', async () => {
  const { onChangeWeek, pager } = await renderStrip();
  fireEvent(pager, 'scrollBeginDrag');
  scrollToPage(pager, INITIAL_PAGE_INDEX + 1);
  expect(onChangeWeek).not.toHaveBeenCalled();
  act(() => jest.advanceTimersByTime(500));
  expect(onChangeWeek.mock.calls).toEqual([['2027-03-15']]);
});
