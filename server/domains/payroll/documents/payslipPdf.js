import { buffer } from 'node:stream/consumers';
import { formatsByLanguage, getTranslator } from '@dangbeon/locales';
import { listWorkFigureRows } from '@dangbeon/locales/payslipText.js';
import { toKoreanDate } from '@dangbeon/rules/time.js';
import PdfDocument from 'pdfkit';
import { COLORS } from './colors.js';
import { buildFileName } from './fileName.js';
import { listPayslipTables } from './payslipTables.js';
import { BOLD_FONT, drawTable, REGULAR_FONT } from './pdfTable.js';

const LABEL_CELL = { fill: COLORS.mutedFill, color: COLORS.secondary };
const HEADER_CELL = { ...LABEL_CELL, font: BOLD_FONT };
const TOTAL_CELL = { fill: COLORS.tint, color: COLORS.navy, font: BOLD_FONT };
const NET_CELL = { fill: COLORS.navy, color: COLORS.onFill, font: BOLD_FONT, verticalPadding: 8 };

function drawTitle({ pdf, t }, { storeName, withdrawnAt }) {
  pdf.font(BOLD_FONT, 10).fillColor(COLORS.secondary).text(storeName);
  pdf.fontSize(24).fillColor(COLORS.navy).text(t('payroll.payslip.title')).moveDown(0.3);
  if (withdrawnAt === null) return;
  const text = t('payroll.payslip.withdrawnNotice', { date: toKoreanDate(withdrawnAt) });
  drawTable(pdf, [100], [[{ text, fill: COLORS.badFill, color: COLORS.bad }]]);
}

/** @param {Array<Array<{ label: string, value: string }>>} figureRows Two figures per row. */
function drawFigures(pdf, figureRows) {
  const rows = figureRows.map((figures) =>
    figures.flatMap(({ label, value }) => [{ ...LABEL_CELL, text: label }, { text: value }]),
  );
  drawTable(pdf, [17, 41, 18, 24], rows);
}

function drawIdentity({ pdf, t, formats }, { name, birthDate, from, to, payDate }) {
  drawFigures(pdf, [
    [
      { label: t('payroll.fields.name'), value: name },
      { label: t('payroll.fields.birthDate'), value: birthDate ? formats.date(birthDate) : '–' },
    ],
    [
      { label: t('payroll.fields.period'), value: t('payroll.fullPeriod', { from, to }) },
      { label: t('payroll.fields.payDate'), value: formats.date(payDate) },
    ],
  ]);
}

function drawNetPay({ pdf, t, formats }, { net }) {
  const label = { ...NET_CELL, text: t('payroll.fields.net'), fontSize: 12 };
  const amount = { ...NET_CELL, text: formats.won(net), fontSize: 20, align: 'right' };
  drawTable(pdf, [40, 60], [[label, amount]]);
}

function drawAmounts({ pdf, t, formats }, { title, rows, totalLabel, total }) {
  const headerRow = [
    { ...HEADER_CELL, text: title },
    { ...HEADER_CELL, text: t('payroll.fields.formula') },
    { ...HEADER_CELL, text: t('payroll.fields.amount'), align: 'right' },
  ];
  const amountRows = rows.map(({ label, formulas, amount }) => [
    { text: label },
    { text: formulas.join('\n+ '), color: COLORS.secondary },
    { text: formats.won(amount), align: 'right' },
  ]);
  const totalRow = [
    { ...TOTAL_CELL, text: totalLabel },
    { ...TOTAL_CELL, text: '' },
    { ...TOTAL_CELL, text: formats.won(total), align: 'right' },
  ];
  drawTable(pdf, [32, 48, 20], [headerRow, ...amountRows, totalRow]);
}

function drawFootnote({ pdf, t }, { id, issuedAt }) {
  pdf.font(REGULAR_FONT, 8).fillColor(COLORS.secondary);
  pdf.text(t('pay.notes.rounding'));
  pdf.text(t('payroll.payslip.hoursNote'));
  pdf.text(t('payroll.payslip.reference', { date: toKoreanDate(issuedAt), id }));
}

/** @returns {Promise<{ fileName: string, bytes: Buffer }>} */
export async function createPayslipPdf(payslip, language) {
  const t = getTranslator(language);
  const { statement, name, from, issuedAt } = payslip;
  const title = t('payroll.payslip.title');
  const pdf = new PdfDocument({
    size: 'A4',
    margin: 44,
    font: REGULAR_FONT,
    lang: language,
    info: { Title: title, Creator: t('common.appName'), CreationDate: new Date(issuedAt) },
  });
  const canvas = { pdf, t, formats: formatsByLanguage[language] };

  drawTitle(canvas, payslip);
  drawIdentity(canvas, payslip);
  drawNetPay(canvas, statement);
  drawFigures(pdf, listWorkFigureRows(t, canvas.formats, statement));
  listPayslipTables(t, statement).forEach((table) => drawAmounts(canvas, table));
  drawFootnote(canvas, payslip);
  pdf.end();
  return { fileName: buildFileName([title, name, from], 'pdf'), bytes: await buffer(pdf) };
}
