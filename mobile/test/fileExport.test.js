import { AxiosError } from 'axios';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { configureHttp } from '../src/api/http';
import { exportPayslipPdf } from '../src/api/payroll';
import { deleteExportedFiles } from '../src/device/fileExport';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF_HEADERS = {
  'content-type': 'application/pdf',
  'content-disposition': 'attachment; filename="Payslip_Kim_Minsu.pdf"',
};

function stubResponse(status, headers, bodyText) {
  async function httpAdapter(config) {
    const response = { status, headers, config, data: new TextEncoder().encode(bodyText).buffer };
    if (status !== 200) throw new AxiosError('Request failed', null, config, null, response);
    return response;
  }
  configureHttp({ serverUrl: 'https://dangbeon.test', httpAdapter });
}

async function exportStubbedPdf() {
  stubResponse(200, PDF_HEADERS, '%PDF');
  await exportPayslipPdf('payslip-1');
  return new File(shareAsync.mock.lastCall[0]);
}

test('the share sheet gets the file under the server’s name and type', async () => {
  await exportStubbedPdf();
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/exports\/Payslip_Kim_Minsu\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('a repeated export replaces the file', async () => {
  await exportStubbedPdf();
  const file = await exportStubbedPdf();
  expect(await file.text()).toBe('%PDF');
});

test('deleteExportedFiles removes the shared file', async () => {
  const file = await exportStubbedPdf();
  deleteExportedFiles();
  expect(file.exists).toBe(false);
});

test('a refused download fails with the server’s message', async () => {
  const error = { code: 'common.forbidden', message: '접근 권한이 없어요.' };
  stubResponse(403, { 'content-type': 'application/json' }, JSON.stringify({ error }));
  await expect(exportPayslipPdf('payslip-1')).rejects.toThrow(error.message);
});
