import { expect } from '@playwright/test';
import { createBookableClass, createClass } from '../../apps/server/test/support/bookingFactories.ts';
import { pressButton } from '../support/actions.ts';
import { dragPriceThumb } from '../support/catalogActions.ts';
import { test } from '../support/fixtures.ts';

const CLASS_TITLE_PATTERN = /^(Salsa On2 from step one|Tango walk and ochos)$/;

async function openBrowse({ server, openApp }) {
  const { dancer, instructor } = await createBookableClass(server);
  await createClass(instructor, { title: 'Tango walk and ochos', styleId: 'tango', priceMinor: 2800 });
  const page = await openApp(dancer);
  await expect(page.getByText(CLASS_TITLE_PATTERN)).toHaveCount(2);
  return page;
}

test('the Tango chip lists only the Tango class', async ({ server, openApp }) => {
  const page = await openBrowse({ server, openApp });

  await page.getByRole('radio', { name: 'Tango' }).click();

  await expect(page.getByText(CLASS_TITLE_PATTERN)).toHaveText(['Tango walk and ochos']);
});

test('dragging the price slider’s upper thumb excludes the more expensive class', async ({
  server,
  openApp,
}) => {
  const page = await openBrowse({ server, openApp });
  await pressButton(page, 'Filters');

  await dragPriceThumb(page, 'Highest price', -150);
  await pressButton(page, 'Show 1 class');

  await expect(page.getByText(CLASS_TITLE_PATTERN)).toHaveText(['Tango walk and ochos']);
});
