import type { Browser } from 'playwright-core';

/** Writes PNG images side by side, at their size in points, into one PNG. */
export async function writeContactSheet(
  browser: Browser,
  images: Buffer[],
  outputPath: string,
): Promise<void> {
  const page = await browser.newPage();
  const imageTags = images.map(
    (image) =>
      `<img srcset="data:image/png;base64,${image.toString('base64')} 2x" style="border-radius:28px">`,
  );
  await page.setContent(
    `<main style="display:inline-flex;align-items:start;gap:16px;padding:16px;background:#DCD8CB">${imageTags.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: outputPath });
  await page.close();
}
