import {AxeBuilder} from '@axe-core/playwright';
import {createI18n} from '../../js/locales/createI18n';
import {expect, test} from '../support/fixtures';

const VIEWPORTS = {large: {width: 390, height: 844}, small: {width: 320, height: 568}};
const ALL_VARIANTS = ['light', 'dark'].flatMap((colorScheme) =>
  Object.keys(VIEWPORTS).map((size) => `${colorScheme}-${size}`),
);
const LANGUAGES = (process.env.SCREENSHOT_LANGUAGES ?? 'pt-BR,en').split(',');
const VARIANTS = process.env.SCREENSHOT_VARIANTS?.split(',') ?? ALL_VARIANTS;

async function applyVariant(page, variant) {
  const [colorScheme, size] = variant.split('-');
  await page.setViewportSize(VIEWPORTS[size]);
  await page.emulateMedia({colorScheme});
  // Lists measure their rows again over several frames.
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 6; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

async function listSeriousViolations(page) {
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes.map((node) => node.html.slice(0, 160)).join(' | ')}`);
}

/**
 * Runs `visitScreens({server, openDevice, t, captureState})` once for each language.
 * `captureState(page, stateName, subject?)` saves the page as screenshots/<language>-<variant>/<tourName>-<stateName>.png in
 * every variant, with the locator `subject` scrolled into view, and checks it with axe.
 */
export function defineTour(tourName, visitScreens) {
  for (const language of LANGUAGES) {
    test(`${tourName} (${language})`, async ({server, openDevice}) => {
      async function captureState(page, stateName, subject) {
        for (const variant of VARIANTS) {
          await applyVariant(page, variant);
          await subject?.evaluate((element) => element.scrollIntoView({block: 'center'}));
          await page.screenshot({path: `screenshots/${language}-${variant}/${tourName}-${stateName}.png`});
          if (variant.endsWith('large')) {
            expect.soft(await listSeriousViolations(page), `${stateName} in ${variant}`).toEqual([]);
          }
        }
        await applyVariant(page, 'light-large');
      }

      const {t} = createI18n(language);
      await visitScreens({server, openDevice: (account) => openDevice(account, {locale: language}), t, captureState});
    });
  }
}
