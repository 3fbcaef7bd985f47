import { readdirSync, renameSync } from 'node:fs';
import { fixtureBytes, writeFixture } from '../fixtures';
import { expect, test } from './support/test';

async function interruptBeforeLoaders(app, interrupt) {
  app.site.holdAt('loaders');
  await app.startExtraction(app.sample('windows'));
  await app.see('الملفات: ١٩');
  await interrupt();
  app.site.holdAt(undefined);
}

test('from the library to a signed match, with no typing', async ({ app }) => {
  await app.toggle('Sample library');
  await app.tap(/^المكتبة/);
  await app.tap(/^Kali/);
  await app.tap('نزّل');
  await app.tap('ابدأ التنزيل');
  await expect(app.page.getByRole('status').filter({ hasText: 'مطابق' })).toContainText('وقّعها الناشر');
  await expect(app.button('استخرج الملفات')).toBeEnabled();
});

test('no request is made that the user did not start', async ({ app }) => {
  const fromPage = [];
  app.page.context().on('request', (request) => fromPage.push(new URL(request.url()).origin));
  await app.toggle('Sample library');
  await app.startExtraction(app.sample('kali'));
  await app.tap('افتح الدليل');
  await app.launch();
  await app.pickImage(app.sample('linux'));
  await app.tap('قارن البصمة');
  await app.see('المحسوبة');
  await app.launch();
  await app.tap(/^رابط HTTPS/);
  await app.type('رابط الصورة', `${app.site.server.origin}/Windows.iso`);
  await app.launch();
  for (const name of ['الإعدادات', /^عن التطبيق/, /^التراخيص/]) await app.tap(name);
  await app.launch();
  await app.openSource('Debian');
  expect(app.site.requested).toEqual([]);

  await app.tap('نزّل');
  await app.tap('ابدأ التنزيل');
  await app.see('البصمة مطابقة');
  await app.launch();
  const image = 'debian-13.8.0-amd64-netinst.iso';
  expect(app.site.requested.sort()).toEqual(
    ['SHA256SUMS', 'SHA256SUMS.gpg', image, image, 'key.asc'].map((name) => `${app.site.server.origin}/debian/${name}`),
  );
  expect(new Set(fromPage)).toEqual(new Set([app.site.url]));
});

test("a picked image is compared with the vendor's list by a button that names the host", async ({ app }) => {
  await app.toggle('Sample library');
  await app.pickImage(app.sample('linux'));
  await app.tap('قارن البصمة');
  await app.tap(/اجلب البصمة من .localhost/);
  await expect(app.heading('مطابق')).toBeVisible();
});

test('after a mismatch, "download again" starts from nothing', async ({ app }) => {
  await app.toggle('Sample library');
  await app.openSource('Debian');
  const serve = (name) =>
    app.site.server.serve('/debian/debian-13.8.0-amd64-netinst.iso', { body: fixtureBytes(name) });
  serve('kali');
  await app.tap('نزّل');
  await app.tap('ابدأ التنزيل');
  await app.see('البصمة غير مطابقة');
  serve('linux');
  for (const name of ['نزّل من جديد', 'ابدأ التنزيل', 'نزّل واستبدل']) await app.tap(name);
  await app.see('البصمة مطابقة');
  expect(app.site.server.requests.at(-1).headers.range).toBeUndefined();
});

test('a download is saved to Files, and cleared in Settings', async ({ app }) => {
  await app.startDownload(`${app.site.server.origin}/Windows.iso`);
  await app.tap('احفظ في الملفات');
  await app.answerPicker(app.drive());
  await app.see('حُفظت الصورة');
  await app.launch();
  for (const name of ['الإعدادات', 'احذف آخر تنزيل', 'احذف']) await app.tap(name);
  await app.see(/^٠\sبايت/);
  expect(app.sha256Of(`${app.drive()}/Windows.iso`)).toBe(app.sha256Of(app.sample('windows')));
});

test('an unplugged drive fails the job, which continues when it is back', async ({ app }) => {
  await interruptBeforeLoaders(app, () => app.toggle('Unplug'));
  await expect(app.heading('الوجهة غير متاحة')).toBeVisible();
  await app.toggle('Unplug');
  await app.tap(/^أكمل، /);
  await app.tap('أكمل الاستخراج');
  await app.see('٢٢ من ٢٢');
});

test('a killed app shows the extraction as interrupted, and its partial copy can be removed', async ({ app }) => {
  await interruptBeforeLoaders(app, () => app.launch());
  await app.tap(/USB-FAT32/);
  await app.see('انقطع الاستخراج');
  await app.tap(/^أكمل، /);
  await app.tick('جهّزت الفلاشة');
  await app.chooseDestination();
  for (const name of ['احذف النسخة الناقصة', 'احذف']) await app.tap(name);
  await app.see('حُذفت النسخة الناقصة');
  expect(readdirSync(app.drive())).toEqual([]);
});

test('a mismatch found while copying writes no loader, and offers to remove the copy', async ({ app }) => {
  await app.pickImage(app.sample('windows'));
  app.site.holdAt('hashing');
  await app.tap('قارن البصمة');
  await app.type('بصمة الناشر', '0'.repeat(64));
  await app.startExtraction();
  await app.see('جارٍ نسخ الملفات');
  app.site.holdAt(undefined);
  await expect(app.heading('البصمة غير مطابقة')).toBeVisible();
  expect(readdirSync(`${app.drive()}/efi/boot`)).toEqual([]);
  for (const name of ['احذف النسخة الناقصة', 'احذف']) await app.tap(name);
  await app.see('حُذفت النسخة الناقصة');
  expect(readdirSync(app.drive())).toEqual([]);
});

test('an unknown file system needs a confirmation', async ({ app }) => {
  await app.openPreflight(app.sample('kali'));
  await app.see('Secure Boot');
  await app.chooseDestination(app.drive('USB-unknown'));
  await expect(app.button('ابدأ الاستخراج')).toBeDisabled();
  await app.tick('تأكدت من ذلك');
  await expect(app.button('ابدأ الاستخراج')).toBeEnabled();
});

test('a Windows image with no loader among its files gets a warning before extraction', async ({ app }) => {
  await app.openPreflight(writeFixture('windows-no-loader', app.site.home));
  await expect(app.text('ليس بين ملفات الصورة ملف إقلاع')).toBeVisible();
});

test('a file that moved can be picked again', async ({ app }) => {
  await app.pickImage(app.sample('windows'));
  const moved = `${app.site.home}/<b>moved %3a.iso`;
  renameSync(app.sample('windows'), moved);
  await app.page.reload();
  await app.see('الملف غير متاح');
  await app.tap('اختر الملف من جديد');
  await app.answerPicker(moved);
  await expect(app.text('<b>moved %3a.iso')).toBeVisible();
  await app.see('Windows 11 Pro');
});

test('a change to dark loses nothing that was typed', async ({ app, page }) => {
  await app.tap(/^المكتبة/);
  await app.type('ابحث في المكتبة', 'كالي');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('searchbox')).toHaveCSS('background-color', 'rgb(28, 28, 36)');
  await expect(page.getByRole('searchbox')).toHaveValue('كالي');
});

test('a cancelled download, and an address that leads nowhere, both lead home', async ({ app, page }) => {
  await app.startDownload(`${app.site.server.origin}/slow/Windows.iso`);
  for (const name of ['ألغِ التنزيل', 'ألغِ واحذف']) await app.tap(name);
  await app.see('لا يوجد تنزيل بعد');
  expect(await app.site.services.storage.list()).toEqual([]);
  for (const path of ['/image/gone/preflight', '/nowhere']) {
    await page.goto(app.site.url + path);
    await app.see('لا يوجد تنزيل بعد');
  }
});

test.describe('on a device set to English', () => {
  test.use({ locale: 'en-US' });

  test('the app is Arabic, with Latin numerals', async ({ app }) => {
    await app.pickImage(app.sample('windows'));
    await expect(app.text(/1\.3\sميغابايت/)).toBeVisible();
  });
});
