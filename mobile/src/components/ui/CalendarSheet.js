import { addMonths } from '@dangbeon/rules/time.js';
import { useState } from 'react';
import { Button } from './Button';
import { Row } from './Layout';
import { MonthCalendar } from './MonthCalendar';
import { Sheet } from './Sheet';

/**
 * Picks a date, starting in the month of the first of `selectedDates`.
 * @param {{ shortcuts: Array<{ label: string, date: string }> }} props
 */
export function CalendarSheet({ title, selectedDates, shortcuts, getMark, onSelect, onClose }) {
  const [monthStart, setMonthStart] = useState(addMonths(selectedDates[0], 0, 1));
  const footer = (
    <Row>
      {shortcuts.map(({ label, date }) => (
        <Button key={date} grow variant="tinted" label={label} onPress={() => onSelect(date)} />
      ))}
    </Row>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <MonthCalendar
        monthStart={monthStart}
        selectedDates={selectedDates}
        getMark={getMark}
        onMonthChange={setMonthStart}
        onSelect={onSelect}
      />
    </Sheet>
  );
}
