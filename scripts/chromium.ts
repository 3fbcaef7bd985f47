import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', '/Applications/Chromium.app/Contents/MacOS/Chromium'];

/** How the tests, the benchmarks and the picture scripts start the installed Chromium. */
export function chromiumLaunchOptions() {
  const executablePath = process.env.CHROMIUM ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM to its path.');
  return { executablePath };
}
