/** Walks that pass every screen in each of its states. The accessibility test and the pictures both take them. */
import { appendFileSync, rmSync } from 'node:fs';
import { fixtureBytes, writeFixture } from '../../fixtures';
import { put } from '../../images/tools';
import type { Driver } from './driver';

type Tour = (app: Driver, stop: (name: string) => Promise<void>) => Promise<void>;

const WINDOWS_PATH = '/Windows11_Client_x64_ar-sa_26300_9457.iso';

const windowsFromLink: Tour = async (app, stop) => {
  const body = fixtureBytes('windows');
  await stop('home-empty');
  await app.openSource('Windows 11');
  await stop('source-windows');
  await app.checkLink(app.site.server.serve(WINDOWS_PATH, { body, stallAt: 600_000, bytesPerSecond: 500_000 }));
  await app.see('جاهز للتنزيل');
  await stop('offer');
  await app.tap('ابدأ التنزيل');
  await app.see(/^[٥٦]..\sكيلوبايت من/);
  await stop('download-running');
  await app.toggle('Airplane');
  await stop('download-offline');
  app.site.server.serve(WINDOWS_PATH, { status: 403 });
  await app.toggle('Airplane');
  await app.tap('استأنف');
  await app.see('انتهت صلاحية الرابط');
  await stop('download-expired');
  await app.type('الرابط الجديد', app.site.server.serve(`/fresh${WINDOWS_PATH}`, { body }));
  await app.tap('أكمل من هذا الرابط');
  await app.see('نتيجة الفحص');
  await stop('image-windows');
  await app.launch();
  await stop('home-kept');
  await app.tap('الإعدادات');
  await stop('settings');
  await app.tap('احذف آخر تنزيل');
  await stop('question');
};

const windowsToDrive: Tour = async (app, stop) => {
  await app.pickImage(app.sample('windows'));
  app.site.holdAt('hashing');
  await app.tap('قارن البصمة');
  await stop('fingerprint-hashing');
  await app.type('بصمة الناشر', `Arabic 64-bit\t${app.sha256Of(app.sample('windows')).toUpperCase()}`);
  await stop('fingerprint-awaiting');
  app.site.holdAt('loaders');
  await app.heading('مطابق').waitFor();
  await stop('fingerprint-match');
  await app.openPreflight();
  await stop('preflight');
  await app.chooseDestination();
  await stop('preflight-ready');
  await app.tap('ابدأ الاستخراج');
  await app.see('الملفات: ١٩');
  await stop('extraction-copying');
  await app.tap('ألغِ الاستخراج');
  await app.see('أُلغي الاستخراج');
  await stop('extraction-cancelled');
  await app.tap('قائمة الملفات');
  await stop('files');
  await app.tap('رجوع');
  await app.tap(/^أكمل/);
  await app.see('نسخة ناقصة');
  await stop('preflight-partial');
  app.site.holdAt(undefined);
  await app.tap('أكمل الاستخراج');
  await app.see('اكتمل الاستخراج');
  await stop('extraction-done');
};

const kaliFromLibrary: Tour = async (app, stop) => {
  await app.toggle('Sample library');
  await app.tap(/^المكتبة/);
  await stop('library');
  await app.type('ابحث في المكتبة', 'غير موجود');
  await stop('library-empty');
  await app.type('ابحث في المكتبة', 'كالى');
  await app.tap(/^Kali/);
  await stop('source-kali');
  await app.tap('نزّل');
  await app.tap('ابدأ التنزيل');
  await app.see('البصمة مطابقة');
  await stop('image-kali');
  await app.tap('قارن البصمة');
  await stop('fingerprint-signed');
  app.site.holdAt('read-back');
  await app.startExtraction();
  await app.see('جارٍ مراجعة النسخة');
  await stop('extraction-verifying');
  appendFileSync(`${app.drive()}/md5sum.txt`, '!');
  app.site.holdAt(undefined);
  await app.see('النسخة لا تطابق الصورة');
  await stop('extraction-failed');
  await app.tap('رجوع');
  await stop('home-unfinished');
};

const linuxFromFiles: Tour = async (app, stop) => {
  const image = writeFixture('linux', app.site.home, 'debian-13.8.0-amd64-netinst (1).iso');
  await app.pickImage(image);
  await stop('image-linux');
  await app.tap('قارن البصمة');
  await app.type('بصمة الناشر', 'd41d8cd98f00b204e9800998ecf8427e');
  await stop('fingerprint-input-error');
  await app.type('بصمة الناشر', app.sha256Of(image).replace(/(?<=^.{10})..(.{30})./, '00$1f'));
  await app.heading('غير مطابق').waitFor();
  await stop('fingerprint-mismatch');
  rmSync(image);
  await app.tap('رجوع');
  await app.see('الملف غير متاح');
  await stop('image-unavailable');
  await app.tap('رجوع');
  await app.pickImage(put(app.site.home, '24.04-live (1).iso', fixtureBytes('windows').subarray(0, 600_000)));
  await stop('image-truncated');
};

const refusalsAndHelp: Tour = async (app, stop) => {
  await app.openPreflight(app.sample('windows-large-wim'));
  await stop('preflight-large-wim');
  put(app.drive('USB-exFAT'), 'صور العائلة/1.jpg', '');
  await app.chooseDestination(app.drive('USB-exFAT'));
  await stop('preflight-refused');
  await app.chooseDestination(app.drive('USB-unknown'));
  await app.see('غير معروف');
  await stop('preflight-unknown');
  await app.tap('كيف أجهّز الفلاشة؟');
  await stop('guide');
  await app.launch();
  await app.tap(/^رابط HTTPS/);
  await app.checkLink('http://localhost/a.iso');
  await stop('link-error');
  await app.checkLink(`${app.site.server.origin}/no-length/Windows.iso`);
  await app.see('جاهز للتنزيل');
  await stop('link-warning');
  await app.launch();
  await app.tap('الإعدادات');
  await app.tap(/^عن التطبيق/);
  await stop('about');
  await app.tap(/^التراخيص/);
  await stop('licences');
};

export const TOURS = { windowsFromLink, windowsToDrive, kaliFromLibrary, linuxFromFiles, refusalsAndHelp };
