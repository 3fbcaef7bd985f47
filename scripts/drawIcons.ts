/** `npm run icons`: draws the app's icon and splash, a seal around a USB drive. */
import { chromium } from '@playwright/test';
import { rosettePath } from '../src/ui/guilloche';
import { chromiumLaunchOptions } from './chromium';

const [COVER, FOIL] = ['#5C1030', '#EBCB8B'];

const seal = (half: number, background: string) => `<body style="margin:0;background:${background}">
  <svg viewBox="${-half} ${-half} ${2 * half} ${2 * half}" style="display:block" fill="none" stroke="${FOIL}" stroke-linecap="round" stroke-linejoin="round">
    <path d="${rosettePath({ petals: 12, strands: 4, inner: 35 }, 80)}" stroke-width="0.9"/>
    <circle r="31" stroke-width="1.4"/>
    <path d="M-7.5-9v-13h15v13M-3-17v1M3-17v1" stroke-width="2.4"/>
    <path d="M-12-9h24v23a8 8 0 0 1-8 8h-8a8 8 0 0 1-8-8z" stroke-width="2.4"/>
    <path d="M-6 7l4 4.5 8-10" stroke-width="3"/>
  </svg>`;

const PICTURES = {
  'icon.png': seal(60, COVER),
  // Android masks an adaptive icon, and its splash, to the middle two thirds.
  'seal.png': seal(82, 'transparent'),
};

void chromium.launch(chromiumLaunchOptions()).then(async (browser) => {
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const [name, html] of Object.entries(PICTURES)) {
    await page.setContent(html);
    await page.screenshot({ path: `assets/${name}`, omitBackground: true });
  }
  await browser.close();
});
