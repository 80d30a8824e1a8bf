import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { formatsByLanguage, getTranslator } from '@dangbeon/locales';
import { listWorkFigureRows } from '@dangbeon/locales/payslipText.js';
import { toKoreanDate } from '@dangbeon/rules/time.js';
import { COLORS } from './colors.js';
import { buildFileName } from './fileName.js';
import { listPayslipTables } from './payslipTables.js';

const { resolve: resolveModule } = createRequire(import.meta.url);

// pdfkit's built-in fonts give Hangul zero width and report no error.
const FONT_PACKAGE = '@expo-google-fonts/noto-sans-kr';
const REGULAR_FONT = resolveModule(`${FONT_PACKAGE}/400Regular/NotoSansKR_400Regular.ttf`);
const BOLD_FONT = resolveModule(`${FONT_PACKAGE}/700Bold/NotoSansKR_700Bold.ttf`);

const BODY_FONT_SIZE = 9.5;
const RIGHT = { x: 'right', y: 'center' };

const CELL_STYLE = {
  border: [0.5, 0, 0.5, 0],
  borderColor: COLORS.border,
  padding: [4, 8],
  textColor: COLORS.text,
  align: { x: 'left', y: 'center' },
};

function createLabelCell(text, style) {
  return { text, backgroundColor: COLORS.mutedFill, textColor: COLORS.secondary, ...style };
}

function drawTable(pdf, columnStyles, data) {
  pdf.font(REGULAR_FONT, BODY_FONT_SIZE).table({ defaultStyle: CELL_STYLE, columnStyles, data });
  pdf.moveDown();
}

function drawTitle({ pdf, t }, { storeName, withdrawnAt }) {
  pdf.font(BOLD_FONT, 10).fillColor(COLORS.secondary).text(storeName);
  pdf.fontSize(24).fillColor(COLORS.navy).text(t('payroll.payslip.title')).moveDown(0.3);
  if (withdrawnAt === null) return;
  const text = t('payroll.payslip.withdrawnNotice', { date: toKoreanDate(withdrawnAt) });
  const notice = { text, border: 0, backgroundColor: COLORS.badFill, textColor: COLORS.bad };
  drawTable(pdf, ['*'], [[notice]]);
}

function drawIdentity({ pdf, t, formats }, { name, birthDate, from, to, payDate }) {
  drawTable(
    pdf,
    [76, '*', 76, 120],
    [
      [
        createLabelCell(t('payroll.fields.name')),
        name,
        createLabelCell(t('payroll.fields.birthDate')),
        birthDate === null ? '–' : formats.date(birthDate),
      ],
      [
        createLabelCell(t('payroll.fields.period')),
        t('payroll.fullPeriod', { from, to }),
        createLabelCell(t('payroll.fields.payDate')),
        formats.date(payDate),
      ],
    ],
  );
}

function drawNetPay({ pdf, t, formats }, { net }) {
  const style = {
    border: 0,
    padding: [10, 14],
    backgroundColor: COLORS.navy,
    textColor: COLORS.onFill,
  };
  const label = { ...style, text: t('payroll.fields.net'), font: { src: BOLD_FONT, size: 12 } };
  const amount = { ...style, text: formats.won(net), font: { src: BOLD_FONT, size: 20 } };
  drawTable(pdf, ['*', '*'], [[label, { ...amount, align: RIGHT }]]);
}

function drawWorkFigures({ pdf, t, formats }, statement) {
  const rows = listWorkFigureRows(t, formats, statement).map((figures) =>
    figures.flatMap(({ label, value }) => [createLabelCell(label), value]),
  );
  drawTable(pdf, [86, '*', 80, '*', 80, '*'], rows);
}

function drawAmounts({ pdf, t, formats }, { title, rows, totalLabel, total }) {
  const bold = { font: { src: BOLD_FONT } };
  const totalStyle = { ...bold, backgroundColor: COLORS.tint, textColor: COLORS.navy };
  drawTable(
    pdf,
    [160, '*', 100],
    [
      [
        createLabelCell(title, bold),
        createLabelCell(t('payroll.fields.formula'), bold),
        createLabelCell(t('payroll.fields.amount'), { ...bold, align: RIGHT }),
      ],
      ...rows.map(({ label, formulas, amount }) => [
        label,
        { text: formulas.join('\n+ '), textColor: COLORS.secondary },
        { text: formats.won(amount), align: RIGHT },
      ]),
      [
        { ...totalStyle, text: totalLabel, colSpan: 2 },
        { ...totalStyle, text: formats.won(total), align: RIGHT },
      ],
    ],
  );
}

function drawFootnote({ pdf, t }, { id, issuedAt }) {
  pdf.font(REGULAR_FONT, 8).fillColor(COLORS.secondary);
  pdf.text(t('pay.notes.rounding'));
  pdf.text(t('payroll.payslip.hoursNote'));
  pdf.text(t('payroll.payslip.reference', { date: toKoreanDate(issuedAt), id }));
}

/** @returns {Promise<{ fileName: string, bytes: Buffer }>} */
export async function createPayslipPdf(payslip, language) {
  // pdfkit and its font engine occupy tens of megabytes, so they load on first use.
  const { default: PdfDocument } = await import('pdfkit');
  const t = getTranslator(language);
  const { statement, name, from, issuedAt } = payslip;
  const title = t('payroll.payslip.title');
  const pdf = new PdfDocument({
    size: 'A4',
    margin: 48,
    font: REGULAR_FONT,
    lang: language,
    info: { Title: title, Creator: t('common.appName'), CreationDate: new Date(issuedAt) },
  });
  const canvas = { pdf, t, formats: formatsByLanguage[language] };

  drawTitle(canvas, payslip);
  drawIdentity(canvas, payslip);
  drawNetPay(canvas, statement);
  drawWorkFigures(canvas, statement);
  listPayslipTables(t, statement).forEach((table) => drawAmounts(canvas, table));
  drawFootnote(canvas, payslip);
  pdf.end();
  return { fileName: buildFileName([title, name, from], 'pdf'), bytes: await buffer(pdf) };
}
