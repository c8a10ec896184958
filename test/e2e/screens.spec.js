// SCREENSHOTS=<directory> also saves a screenshot of each screen, in every size and language.
import AxeBuilder from '@axe-core/playwright';
import { LIMITS } from '@rateleaf/core/limits.js';
import { sampleShop } from '../../dev/sample/sampleShop.js';
import { expect, test } from './support/fixtures.js';
import { createTour } from './support/tour.js';

const outputDirectory = process.env.SCREENSHOTS;
const SIZES = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 768 },
};
const VIEWS = outputDirectory
  ? Object.keys(SIZES).flatMap((size) => [
      [size, 'en'],
      [size, 'hi'],
    ])
  : [
      ['small', 'hi'],
      ['phone', 'en'],
    ];

function createSeedWithMaxValues(language) {
  const seed = sampleShop(Date.now(), { language });
  const name = 'A very long name for a gift hamper of saffron, almonds, cashews and pistachios XL'.slice(
    0,
    LIMITS.nameLength,
  );
  seed.records.Item.push({
    ...seed.records.Item[0],
    id: 'extreme',
    code: null,
    mrp: null,
    name,
    sellPrice: LIMITS.priceMinor,
  });
  return seed;
}

/** Runs in the page. Returns the texts that overflow the viewport width, except inside a horizontal scroll view. */
function findClippedText() {
  const hasHorizontalScroll = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || hasHorizontalScroll(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"]:not([aria-hidden="true"] *)')]
    .filter((text) => {
      const { left, right, width } = text.getBoundingClientRect();
      return width > 0 && (left < 0 || right > innerWidth + 1) && !hasHorizontalScroll(text);
    })
    .map((text) => text.textContent);
}

for (const [size, language] of VIEWS) {
  for (const part of ['firstRun', 'lists', 'files', 'invoices']) {
    test(`every screen is accessible and unclipped: ${part}, ${size}, ${language}`, async ({ openApp, server }) => {
      test.slow();
      const seed = part === 'firstRun' ? undefined : createSeedWithMaxValues(language);
      const app = await openApp({ seed, settings: { apiUrl: server.url }, contextOptions: { viewport: SIZES[size] } });
      const { page } = app;
      let screenCount = 0;

      async function checkScreen(name) {
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        // Legacy mode, as the other opens a second tab for each check.
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .exclude('iframe')
          .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
          .analyze();
        if (outputDirectory)
          await page.screenshot({
            path: `${outputDirectory}/${size}-${language}/${part}-${(screenCount += 1) + 10}-${name}.png`,
          });
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            name,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(findClippedText), name).toEqual([]);
      }
      await createTour(language, checkScreen)[part](app, server);
    });
  }
}
