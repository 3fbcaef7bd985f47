import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/test';
import { TOURS } from './support/tours';

const findSmallControls = (page) =>
  page
    .locator(':is([role=button], [role=checkbox], input, textarea):not(.dev *)')
    .evaluateAll((controls) =>
      controls
        .filter((control) => control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map((control) => control.ariaLabel),
    );

for (const [name, tour] of Object.entries(TOURS)) {
  test(`axe finds nothing, light or dark, and no control is small: ${name}`, async ({ app, page }) => {
    test.slow();
    await tour(app, async (stop) => {
      await page.evaluate(() =>
        Promise.allSettled(
          document
            .getAnimations()
            .filter((each) => each.effect.getTiming().iterations === 1)
            .map((each) => each.finished),
        ),
      );
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().exclude('.dev').analyze();
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
            `${stop}, ${colorScheme}`,
          )
          .toEqual([]);
      }
      expect.soft(await findSmallControls(page), stop).toEqual([]);
    });
  });
}
