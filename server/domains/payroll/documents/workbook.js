import { getTranslator } from '@dangbeon/locales';
import writeExcelFile from 'write-excel-file/node';
import { COLORS } from './colors.js';
import { buildFileName } from './fileName.js';
import {
  listAdjustmentColumns,
  listEditColumns,
  listPayColumns,
  listRecordColumns,
} from './workbookColumns.js';

const HEADER_STYLE = {
  fontWeight: 'bold',
  textColor: COLORS.onFill,
  backgroundColor: COLORS.navy,
  align: 'center',
  alignVertical: 'center',
  wrap: true,
  height: 34,
};
const TOTAL_STYLE = { fontWeight: 'bold', backgroundColor: COLORS.tint };

function toDataRow(columns, row) {
  return columns.map(({ type, getValue }) => {
    const value = getValue(row);
    return value === null ? null : type.toCell(value);
  });
}

function toTotalRow(columns, rows, label) {
  const totals = columns.slice(1).map(({ type, getValue }) => {
    if (!type.isSummable) return TOTAL_STYLE;
    return { ...TOTAL_STYLE, ...type.toCell(rows.reduce((sum, row) => sum + getValue(row), 0)) };
  });
  return [{ ...TOTAL_STYLE, value: label }, ...totals];
}

/** With `totalLabel`, the sheet ends in a row of column sums. */
function createSheet(title, columns, rows, totalLabel) {
  const data = [
    columns.map(({ header }) => ({ ...HEADER_STYLE, value: header })),
    ...rows.map((row) => toDataRow(columns, row)),
  ];
  if (totalLabel) data.push(toTotalRow(columns, rows, totalLabel));
  return {
    sheet: title,
    data,
    columns: columns.map(({ type }) => ({ width: type.width })),
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
    orientation: 'landscape',
  };
}

/**
 * @param {object} content The result of `loadWorkbookContent`.
 * @returns {Promise<{ fileName: string, bytes: Buffer }>}
 */
export async function createWorkbook(content, language) {
  const { heading, entries, records, unpaidRecords, edits } = content;
  const t = getTranslator(language);
  const unpaidIds = new Set(unpaidRecords.map((record) => record.id));
  const payRows = entries.map((entry) => ({ ...heading, ...entry, ...entry.statement }));
  const recordRows = records.map((record) => ({ ...record, isUnpaid: unpaidIds.has(record.id) }));
  const adjustmentRows = entries.flatMap(({ name, statement }) =>
    statement.adjustments.map((adjustment) => ({ ...adjustment, workerName: name })),
  );
  const bytes = await writeExcelFile([
    createSheet(t('payroll.workbook.pay'), listPayColumns(t), payRows, t('payroll.total')),
    createSheet(t('payroll.workbook.records'), listRecordColumns(t), recordRows),
    createSheet(t('payroll.workbook.adjustments'), listAdjustmentColumns(t), adjustmentRows),
    createSheet(t('payroll.workbook.edits'), listEditColumns(t), edits),
  ]).toBuffer();
  const nameParts = [t('payroll.workbook.fileName'), heading.storeName, heading.from];
  return { fileName: buildFileName(nameParts, 'xlsx'), bytes };
}
