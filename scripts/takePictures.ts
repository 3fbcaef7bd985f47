/**
 * `npm run pictures` redraws the pictures that the docs use.
 * `npm run pictures -- --all` puts every state, at every size, in `.build/pictures` to be looked through.
 */
import { readdirSync, readFileSync } from 'node:fs';
import { chromium, type Page } from '@playwright/test';
import buildSite from '../test/e2e/support/buildSite';
import { Driver } from '../test/e2e/support/driver';
import { PHONE, startSite } from '../test/e2e/support/site';
import { TOURS } from '../test/e2e/support/tours';
import { chromiumLaunchOptions } from './chromium';

interface View {
  width: number;
  height: number;
  isDark?: boolean;
  hasLargeText?: boolean;
}

const VIEWS: Record<string, View> = {
  phone: PHONE.viewport,
  'small-dark': { width: 320, height: 640, isDark: true },
  'large-text': { ...PHONE.viewport, hasLargeText: true },
  tablet: { width: 820, height: 1180 },
  'tablet-wide-dark': { width: 1180, height: 820, isDark: true },
};

/** What a phone does to every text when its owner asks for larger type. */
const scaleText = (page: Page, scale: number) =>
  page.locator('[dir=auto]').evaluateAll((elements, factor) => {
    for (const element of elements.filter((each) => !each.parentElement?.closest('[aria-hidden]'))) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      Object.assign(element.style, {
        fontSize: `calc(${fontSize} * ${factor})`,
        lineHeight: `calc(${lineHeight} * ${factor})`,
      });
    }
  }, scale);

async function photograph(page: Page, { isDark, hasLargeText, ...size }: View, path: string): Promise<void> {
  await page.setViewportSize(size);
  await page.emulateMedia({ colorScheme: isDark ? 'dark' : 'light' });
  await page.waitForTimeout(300);
  if (hasLargeText) await scaleText(page, 2);
  await page.screenshot({ path, style: '.dev.bar { display: none }' });
  if (hasLargeText) await scaleText(page, 0.5);
  await page.setViewportSize(PHONE.viewport);
}

async function main(): Promise<void> {
  const wantsAll = process.argv.includes('--all');
  const pages = ['README.md', ...readdirSync('docs').map((name) => `docs/${name}`)].filter((path) =>
    path.endsWith('.md'),
  );
  const docs = pages.map((path) => readFileSync(path, 'utf8')).join();
  await buildSite();
  const browser = await chromium.launch(chromiumLaunchOptions());
  const walks = Object.values(TOURS).map(async (tour) => {
    const page = await browser.newPage({ ...PHONE, deviceScaleFactor: wantsAll ? 1 : 2 });
    const app = new Driver(page, await startSite());
    await app.launch();
    await tour(app, async (name) => {
      if (wantsAll) {
        for (const [label, view] of Object.entries(VIEWS))
          await photograph(page, view, `.build/pictures/${label}/${name}.png`);
      } else if (docs.includes(`pictures/${name}.png`)) {
        await page.getByTestId('notice').waitFor({ state: 'detached' });
        await photograph(page, PHONE.viewport, `docs/pictures/${name}.png`);
      }
    }).finally(() => app.site.close());
  });
  await Promise.all(walks).finally(() => browser.close());
}

void main();
