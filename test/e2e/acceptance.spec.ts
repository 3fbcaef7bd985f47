/** The eleven acceptance checks, through the real screens. */
import { readdirSync } from 'node:fs';
import { fixtureBytes, writeFixture } from '../fixtures';
import { put } from '../images/tools';
import { expect, test } from './support/test';

const WINDOWS = fixtureBytes('windows');
const percentOf = async (app) => Number(await app.page.getByRole('progressbar').getAttribute('aria-valuenow'));

async function hashTestIso(app) {
  const image = writeFixture('linux', app.site.home, 'test.iso');
  await app.pickImage(image);
  await app.tap('احسب SHA-256');
  await app.see('المحسوبة');
  await app.tap('قارن البصمة');
  return app.sha256Of(image);
}

test('1. Link validation', async ({ app }) => {
  await app.tap(/^رابط HTTPS/);
  await app.checkLink(`${app.site.server.origin.replace('https', 'http')}/Windows.iso`);
  await expect(app.page.getByRole('alert')).toContainText('الرابط غير آمن');
  expect(app.site.requested).toEqual([]);
});

test('2. Background download', async ({ app }) => {
  await app.startDownload(app.site.server.serve('/a.iso', { body: WINDOWS, bytesPerSecond: 40_000 }));
  const before = await percentOf(app);
  await app.toggle('Background');
  // As on a phone, no JavaScript runs meanwhile.
  const browser = await app.page.context().newCDPSession(app.page);
  await browser.send('Debugger.enable');
  await browser.send('Debugger.pause');
  const received = async () => (await app.site.services.fetcher.status()).transfer?.receivedBytes;
  await expect.poll(received).toBeGreaterThan(((before + 5) * WINDOWS.length) / 100);
  await browser.detach();
  await app.toggle('Background');
  await expect.poll(() => percentOf(app)).toBeGreaterThanOrEqual(before + 5);
});

test('3. Pause and resume', async ({ app }) => {
  await app.startDownload(app.site.server.serve('/a.iso', { body: WINDOWS, stallAt: 500_000 }));
  await expect.poll(async () => (await app.site.services.fetcher.status()).transfer?.receivedBytes).toBe(500_000);
  await app.toggle('Airplane');
  await app.see('التنزيل متوقف مؤقتًا');
  app.site.server.serve('/a.iso', { body: WINDOWS });
  await app.toggle('Airplane');
  await app.tap('استأنف');
  await app.see('Windows 11 Pro');
  expect(app.site.server.requests.filter(({ method }) => method === 'GET').map(({ headers }) => headers.range)).toEqual(
    [undefined, 'bytes=500000-'],
  );
});

test('4. Last download kept', async ({ app }) => {
  await app.see('لا يوجد تنزيل بعد');
  await app.startDownload(`${app.site.server.origin}/Windows.iso`);
  await app.see('نتيجة الفحص');
  await app.launch();
  await expect(app.button(/^Windows\.iso، ١٫٣\sميغابايت، مكتمل/)).toBeVisible();
});

test('5. Fingerprint match', async ({ app }) => {
  await app.type('بصمة الناشر', `${await hashTestIso(app)}  test.iso`);
  await expect(app.heading('مطابق')).toBeVisible();
});

test('6. Fingerprint mismatch', async ({ app }) => {
  const sha256 = await hashTestIso(app);
  const changed = (sha256[0] === 'f' ? 'e' : 'f') + sha256.slice(1);
  await app.type('بصمة الناشر', changed);
  await expect(app.heading('غير مطابق')).toBeVisible();
  for (const value of [sha256, changed]) await app.see(value.match(/.{8}/g).join(' '));
  await expect(app.page.getByTestId('differing-digits')).toHaveText([sha256[0], changed[0]]);
});

test('7. UDF-only image', async ({ app }) => {
  await app.pickImage(app.sample('udf-only'));
  await app.see('صيغة UDF غير مدعومة');
  await expect(app.button('استخرج الملفات')).toBeDisabled();
});

test('8. Large WIM', async ({ app }) => {
  await app.openPreflight(app.sample('windows-large-wim'));
  await app.chooseDestination();
  await expect(app.page.getByRole('alert')).toContainText('ملف WIM كبير');
  await expect(app.button('ابدأ الاستخراج')).toBeDisabled();

  await app.tick('قسّم الملف أثناء النسخ');
  await expect(app.button('ابدأ الاستخراج')).toBeEnabled();
});

test('9. Non-empty destination', async ({ app }) => {
  put(app.drive(), 'notes.txt', 'mine');
  await app.openPreflight(app.sample('windows'));
  await app.chooseDestination();
  await expect(app.page.getByRole('alert')).toContainText('الوجهة غير فارغة');
  await expect(app.button('ابدأ الاستخراج')).toBeDisabled();
});

test('10. Successful extraction', async ({ app }) => {
  await app.startExtraction(app.sample('windows'));
  await app.see('اكتمل الاستخراج');
  await app.see('٢٢ من ٢٢');
  await app.see('لا يضمن الإقلاع');
  expect(
    readdirSync(app.drive(), { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile()),
  ).toHaveLength(22);
});

test('11. Download-only entry', async ({ app }) => {
  await app.openSource('Debian');
  await app.see('تنزيل فقط');
  await expect(app.button('نزّل')).toBeEnabled();
  await expect(app.button(/استخر/)).toHaveCount(0);
});
