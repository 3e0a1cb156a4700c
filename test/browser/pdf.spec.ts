import { expect, type Page } from '@playwright/test';
import { buildPdfDocument } from '@preread/core/export';
import type { CheckedMemo } from '@preread/core/records';
import { test } from './support';

const SECTION_COUNT = 6;
const OPTIONS = {
  recipient: 'Board of Directors',
  sender: 'Ingrid Halvorsen, Chief Financial Officer',
  date: new Date(2027, 0, 14),
  regionCode: 'GB',
};
const SAMPLES = {
  en: {
    title: 'Fourth-quarter revenue missed plan, and the Rotterdam warehouse needs approval',
    heading: 'Performance against plan',
    text: 'Revenue reached 4.2M against a plan of 4.6M, because two enterprise deals slipped into the next quarter. The board is asked to approve 1.5M for the Rotterdam warehouse by 21 January.',
  },
  de: {
    title:
      'Kapazitätsengpässe erfordern eine Investitionsentscheidung über die zweite Fertigungslinie',
    heading: 'Entscheidungsgrundlagen und Wirtschaftlichkeitsannahmen',
    text: 'Die Geschäftsführung empfiehlt dem Aufsichtsrat eine Kapazitätserweiterung für 2,4 Mio. Euro, weil die Wirtschaftlichkeitsberechnung trotz gestiegener Finanzierungskosten positiv ausfällt. Das Genehmigungsverfahren könnte die Inbetriebnahme bis September verzögern.',
  },
};

/** Repeats the sample's text. With `wordsPerItem`, each section is a list. */
function buildLongMemo(
  language: 'en' | 'de',
  wordCount: number,
  wordsPerItem?: number,
): CheckedMemo {
  const { title, heading, text } = SAMPLES[language];
  const words = text.split(' ');
  const body = Array.from({ length: Math.ceil(wordCount / SECTION_COUNT) }, (_, index) => {
    const marker = wordsPerItem && index % wordsPerItem === 0 ? '\n• ' : '';
    return marker + words[index % words.length];
  }).join(' ');
  const sections = Array(SECTION_COUNT).fill({ heading, body });
  return {
    language,
    title,
    sections,
    wordCount,
    flags: [],
    resolutions: [],
    authoredSentences: [],
  };
}

/** Prints as the phones do: at the document's page size, with no margins. */
async function countPrintedPages(page: Page, memo: CheckedMemo, regionCode: string) {
  const { html, pageSize } = buildPdfDocument(memo, { ...OPTIONS, regionCode });
  await page.setContent(html);
  const pdf = await page.pdf({
    width: `${pageSize.width / 72}in`,
    height: `${pageSize.height / 72}in`,
    path: test.info().outputPath('memo.pdf'),
  });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

const FLAGS = ['4.2M', '4.6M', '21 January'].map((text) => ({
  text,
  reason: 'Not found in notes',
}));
const ONE_PAGE_MEMOS = {
  'English prose': buildLongMemo('en', 550),
  'English lists': buildLongMemo('en', 550, 11),
  'flagged prose': { ...buildLongMemo('en', 550), flags: FLAGS },
  'German prose': buildLongMemo('de', 550),
  'German lists': buildLongMemo('de', 550, 27),
};

for (const [paperName, regionCode] of Object.entries({ A4: 'DE', Letter: 'US' })) {
  for (const [name, memo] of Object.entries(ONE_PAGE_MEMOS)) {
    test(`550 words of ${name} fit one ${paperName} page`, async ({ page }) => {
      expect(await countPrintedPages(page, memo, regionCode)).toBe(1);
    });
  }
}

test('a memo far over the word limit continues on a second page', async ({ page }) => {
  expect(await countPrintedPages(page, buildLongMemo('en', 1000), 'DE')).toBe(2);
});

test('markup in any field is printed as text and requests nothing', async ({ page, baseURL }) => {
  const markup = `</title><img src="${baseURL}/pixel.png"><script>document.body.remove()</script>`;
  const memo = {
    ...buildLongMemo('en', 10),
    title: markup,
    sections: [{ heading: markup, body: markup }],
    flags: [{ text: markup, reason: markup }],
  };
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await page.setContent(
    buildPdfDocument(memo, { ...OPTIONS, recipient: markup, sender: markup }).html,
  );
  await expect(page.getByText(markup)).toHaveCount(6);
  await expect(page.locator('img, script')).toHaveCount(0);
  expect(requestedUrls).toEqual([]);
});

test("the page's policy blocks a script that bypasses the escaping", async ({ page }) => {
  const { html } = buildPdfDocument(buildLongMemo('en', 10), OPTIONS);
  await page.setContent(html.replace('</body>', '<script>document.title = "ran"</script></body>'));
  await expect(page).toHaveTitle(SAMPLES.en.title);
});
