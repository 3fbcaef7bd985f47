import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { SAMPLES } from '../../../dev/computer/samples';
import { sha256Of } from '../../server/sampleVendor';
import type { Site } from './site';

/** What a user does, through the screens alone. */
export class Driver {
  constructor(
    readonly page: Page,
    readonly site: Site,
  ) {}

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  tap = (name: string | RegExp) => this.button(name).click();
  tick = (name: string) => this.page.getByRole('checkbox', { name }).click();
  type = (name: string, text: string) =>
    this.page.getByRole('textbox', { name }).or(this.page.getByRole('searchbox', { name })).fill(text);
  heading = (name: string) => this.page.getByRole('heading', { name, exact: true });
  text = (text: string | RegExp) => this.page.getByText(text).filter({ visible: true }).first();
  see = (text: string | RegExp) => this.text(text).waitFor();
  sample = (name: keyof typeof SAMPLES) => join(this.site.home, 'samples', SAMPLES[name]);
  drive = (name = 'USB-FAT32') => join(this.site.home, 'drives', name);
  sha256Of = (path: string) => sha256Of(readFileSync(path));

  /** Also a force-quit and a relaunch. */
  async launch(): Promise<void> {
    await this.page.goto(this.site.url);
    await this.heading('فاحص صور الأنظمة').waitFor();
  }

  /** A switch of the dev bar, which pictures hide. */
  async toggle(name: string): Promise<void> {
    const control = this.page.locator('.bar button', { hasText: name });
    const before = await control.getAttribute('aria-pressed');
    await control.dispatchEvent('click');
    await control.and(this.page.locator(`:not([aria-pressed="${before}"])`)).waitFor({ state: 'attached' });
  }

  async answerPicker(path: string): Promise<void> {
    await this.type('Path', path);
    await this.page.keyboard.press('Enter');
  }

  async pickImage(path: string): Promise<void> {
    await this.tap(/^اختيار من الملفات/);
    await this.answerPicker(path);
    await this.heading('نتيجة الفحص').waitFor();
  }

  async openPreflight(image?: string): Promise<void> {
    if (image) await this.pickImage(image);
    await this.tap('استخرج الملفات');
    await this.tick('جهّزت الفلاشة');
  }

  async chooseDestination(folder = this.drive()): Promise<void> {
    await this.tap('اختر الوجهة');
    await this.answerPicker(folder);
    await this.heading('الوجهة').waitFor();
  }

  async startExtraction(image?: string): Promise<void> {
    await this.openPreflight(image);
    await this.chooseDestination();
    await this.tap('ابدأ الاستخراج');
  }

  async checkLink(url: string): Promise<void> {
    await this.type('رابط الصورة', url);
    await this.tap('افحص الرابط');
  }

  async startDownload(url: string): Promise<void> {
    await this.tap(/^رابط HTTPS/);
    await this.checkLink(url);
    await this.tap('ابدأ التنزيل');
  }

  async openSource(name: string): Promise<void> {
    await this.tap(/^المكتبة/);
    await this.type('ابحث في المكتبة', name);
    await this.tap(new RegExp(`^${name}`));
  }
}
