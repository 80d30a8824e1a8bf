/** Draws tables for pdfkit, whose own `table()` can drop the last line of a multi-line cell. */
import { createRequire } from 'node:module';
import { COLORS } from './colors.js';

const { resolve: resolveModule } = createRequire(import.meta.url);

// pdfkit's built-in fonts give Hangul zero width and report no error.
const FONT_PACKAGE = '@expo-google-fonts/noto-sans-kr';
export const REGULAR_FONT = resolveModule(`${FONT_PACKAGE}/400Regular/NotoSansKR_400Regular.ttf`);
export const BOLD_FONT = resolveModule(`${FONT_PACKAGE}/700Bold/NotoSansKR_700Bold.ttf`);

// Lengths are in points.
const HORIZONTAL_PADDING = 8;
const BORDER_WIDTH = 0.5;
const TABLE_GAP = 14;

const DEFAULT_CELL = {
  font: REGULAR_FONT,
  fontSize: 9.5,
  color: COLORS.text,
  align: 'left',
  verticalPadding: 4,
};

function measureRow(pdf, widthPercents, row) {
  let x = pdf.page.margins.left;
  return row.map((content, index) => {
    const cell = { ...DEFAULT_CELL, ...content, x };
    const width = (pdf.page.contentWidth * widthPercents[index]) / 100;
    const textOptions = { width: width - 2 * HORIZONTAL_PADDING, align: cell.align };
    const textHeight = pdf.font(cell.font, cell.fontSize).heightOfString(cell.text, textOptions);
    x += width;
    return { ...cell, width, textOptions, textHeight };
  });
}

function drawBorder(pdf, y) {
  const { margins, contentWidth } = pdf.page;
  pdf.moveTo(margins.left, y).lineTo(margins.left + contentWidth, y);
  pdf.lineWidth(BORDER_WIDTH).stroke(COLORS.border);
}

function drawRow(pdf, cells) {
  const height = Math.max(...cells.map((cell) => cell.textHeight + 2 * cell.verticalPadding));
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage();
  const top = pdf.y;
  for (const cell of cells) {
    if (cell.fill) pdf.rect(cell.x, top, cell.width, height).fill(cell.fill);
    const textTop = top + (height - cell.textHeight) / 2;
    pdf.font(cell.font, cell.fontSize).fillColor(cell.color);
    pdf.text(cell.text, cell.x + HORIZONTAL_PADDING, textTop, cell.textOptions);
  }
  drawBorder(pdf, top);
  drawBorder(pdf, top + height);
  pdf.y = top + height;
}

/**
 * Draws a full-width table at the cursor, and moves the cursor below it.
 * @param {number[]} widthPercents Each column's share of the page's content width.
 * @param {Array<Array<{ text: string, fill?: string }>>} rows A cell can override DEFAULT_CELL.
 */
export function drawTable(pdf, widthPercents, rows) {
  for (const row of rows) drawRow(pdf, measureRow(pdf, widthPercents, row));
  pdf.x = pdf.page.margins.left;
  pdf.y += TABLE_GAP;
}
