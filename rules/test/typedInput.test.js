import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fields from '../inputs/fields.js';

const fieldsByName = { ...fields };

for (const [fieldName, expected, inputs] of [
  [
    'wageField',
    10_320,
    [10_320, '10320', '10,320', '₩10,320', '￦ 10,320', '10320원', '１０３２０'],
  ],
  ['startTimeField', '09:00', ['9', '9:00', '09:00', '0900', '900', ' ０９：００ ']],
  ['endTimeField', '00:00', ['24:00', '2400', '0:00']],
  [
    'dateField',
    '2027-03-08',
    ['2027-03-08', '2027.3.8', '2027. 3. 8.', '20270308', '2027년 3월 8일'],
  ],
  ['emailField', 'minsu@example.com', [' MinSu@Example.COM ']],
  [
    'bssidField',
    '1e:2f:3a:04:0b:c0',
    ['1E:2F:3A:04:0B:C0', '1e:2f:3a:4:b:c0', '1E-2F-3A-04-0B-C0'],
  ],
  ['nameField', '김 민수', ['김 민수'.normalize('NFD'), ' 김\n민수\u0000 ']],
]) {
  test(`${fieldName} reads every spelling of ${expected}`, () => {
    for (const input of inputs) assert.equal(fieldsByName[fieldName].parse(input), expected);
  });
}

for (const [fieldName, messageKey, inputs] of [
  ['wageField', 'number', ['10,32', '1e4', 'ten']],
  ['wageField', 'integer', ['10.320', 10_320.5]],
  ['wageField', 'range', [0, -1, 1e21]],
  ['wageField', 'required', ['', undefined, null]],
  ['startTimeField', 'time', ['24:00', '9:60', '25:00', '9:5']],
  ['dateField', 'date', ['2027-02-30', '03/08/2027', '202738']],
  ['dateField', 'dateRange', ['0001-01-01', '9999-12-31']],
  ['emailField', 'email', ['minsu', 'a@b.com,c@d.com', 'a@b.com\r\nBcc: c@d.com']],
  ['nameField', 'tooLong', ['😀'.repeat(41)]],
]) {
  test(`${fieldName} refuses input with the message "${messageKey}"`, () => {
    for (const input of inputs) {
      const { error } = fieldsByName[fieldName].safeParse(input);
      assert.equal(error?.issues[0].message, `common.validation.${messageKey}`, String(input));
    }
  });
}

test('nameField counts code points, not UTF-16 units', () => {
  assert.equal(fields.nameField.parse('😀'.repeat(40)), '😀'.repeat(40));
});
