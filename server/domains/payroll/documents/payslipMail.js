import { formatsByLanguage, getTranslator } from '@dangbeon/locales';
import { listPayslipTables } from './payslipTables.js';

function formatTable(formats, { title, rows, totalLabel, total }) {
  const lines = rows.flatMap(({ label, formulas, amount }) => [
    `- ${label}: ${formats.won(amount)}`,
    ...formulas.map((formula) => `  ${formula}`),
  ]);
  return [`[${title}]`, ...lines, `${totalLabel}: ${formats.won(total)}`].join('\n');
}

/** Returns the `subject` and plain `text` of a mail that holds the whole payslip. */
export function composePayslipMail(payslip, language, publicUrl) {
  const t = getTranslator(language);
  const { id, name, storeName, from, to, payDate, statement } = payslip;
  const params = { name, storeName, from, to, payDate, net: statement.net };
  const paragraphs = [
    t('payroll.mail.summary', params),
    ...listPayslipTables(t, statement).map((table) =>
      formatTable(formatsByLanguage[language], table),
    ),
    t('payroll.mail.link', { url: `${publicUrl}/payslips/${id}` }),
  ];
  return { subject: t('payroll.mail.subject', params), text: paragraphs.join('\n\n') };
}
