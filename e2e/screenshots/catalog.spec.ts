import { DEMO_DANCER_EMAIL } from '../../apps/server/dev/demo/credentials.ts';
import { createBookableClass } from '../../apps/server/test/support/bookingFactories.ts';
import { createIndexedClass } from '../../apps/server/test/support/catalogFactories.ts';
import { createDancer } from '../../apps/server/test/support/userFactories.ts';
import { fillField, findText, pressButton, checkOption, selectOption } from '../support/actions.ts';
import { captureLoadingAndError } from '../support/captureQueryStates.ts';
import { captureScreen } from '../support/captureScreen.ts';
import { dragPriceThumb } from '../support/catalogActions.ts';
import { test } from '../support/fixtures.ts';

/** Captures a screen's loading and error states, and leaves it loaded. */
async function captureUntilLoaded(page, name, urlPattern, openScreen) {
  await captureLoadingAndError(page, `catalog/${name}`, urlPattern, openScreen);
  await pressButton(page, 'Retry');
}

test('finding a class', async ({ openApp }) => {
  const page = await openApp({ email: DEMO_DANCER_EMAIL });
  await page.getByRole('checkbox', { name: 'Save class', checked: true }).first().waitFor();
  await captureScreen(page, 'catalog/browse');

  await pressButton(page, 'Filters');
  await checkOption(page, 'Beginner');
  await checkOption(page, '45 min');
  await checkOption(page, '60 min');
  await pressButton(page, /^Classes in/);
  await page.getByRole('radio', { name: 'USD' }).click();
  await dragPriceThumb(page, 'Lowest price', 55);
  await dragPriceThumb(page, 'Highest price', -80);
  await checkOption(page, 'Evening');
  await findText(page, 'Show 5 classes').waitFor();
  await findText(page, 'Level').evaluate((heading) => heading.scrollIntoView({ block: 'end' }));
  await captureScreen(page, 'catalog/filters');
  await checkOption(page, 'Spanish');
  await captureScreen(page, 'catalog/filters-languages');

  await pressButton(page, /^Show \d+ class/);
  await fillField(page, 'Style, class or instructor', 'bachatta');
  await findText(page, 'Salsa On2 from step one').waitFor({ state: 'hidden' });
  await captureScreen(page, 'catalog/browse-search');
  await fillField(page, 'Style, class or instructor', 'polka');
  await findText(page, 'You might like').waitFor();
  await captureScreen(page, 'catalog/browse-search-empty');

  await pressButton(page, 'Show all classes');
  await page.getByRole('radio', { name: 'Kizomba' }).click();
  await findText(page, 'No classes for this style yet').waitFor();
  await captureScreen(page, 'catalog/browse-style-empty');
});

test('class and instructor pages', async ({ openApp }) => {
  const page = await openApp({ email: DEMO_DANCER_EMAIL });
  await pressButton(page, 'Saved classes');
  await captureScreen(page, 'catalog/saved-classes');

  await pressButton(page, /Salsa On2 from step one/);
  await captureScreen(page, 'catalog/class');
  await findText(page, 'Report this class').scrollIntoViewIfNeeded();
  await captureScreen(page, 'catalog/class-reviews');

  await pressButton(page, /Casa Clave Studio/);
  await findText(page, 'Classes').waitFor();
  await captureScreen(page, 'catalog/instructor');
  await pressButton(page, 'More options');
  await captureScreen(page, 'catalog/instructor-menu');
  await pressButton(page, 'Block Lucía');
  await captureScreen(page, 'catalog/instructor-block');
});

test.describe('without demo data', () => {
  test.use({ hasDemoData: false });

  test('empty lists', async ({ server, openApp }) => {
    const page = await openApp(await createDancer(server));
    await findText(page, 'No classes yet').waitFor();
    await captureScreen(page, 'catalog/browse-empty');

    await captureUntilLoaded(page, 'saved-classes', /\/saved-classes/, () =>
      pressButton(page, 'Saved classes'),
    );
    await findText(page, 'Nothing saved yet').waitFor();
    await captureScreen(page, 'catalog/saved-classes-empty');
  });

  test('loading, error and offline', async ({ server, openApp }) => {
    const page = await openApp((await createBookableClass(server)).dancer);
    await captureUntilLoaded(page, 'browse', /\/v1\/classes\?/, () =>
      page.getByRole('radio', { name: 'Salsa' }).click(),
    );
    await pressButton(page, /Salsa On2 from step one/);
    await captureUntilLoaded(page, 'instructor', /\/v1\/instructors\/[^/]+$/, () =>
      pressButton(page, /Lucía Reyes/),
    );
    await findText(page, 'Classes').waitFor();

    await page.context().setOffline(true);
    await captureScreen(page, 'catalog/instructor-offline');
    await pressButton(page, 'Back');
    await captureScreen(page, 'catalog/class-offline');
    await pressButton(page, 'Back');
    await captureScreen(page, 'catalog/browse-offline');
    await checkOption(page, 'Save class');
    await captureScreen(page, 'catalog/browse-save-error');
  });

  test('a class opened from a link', async ({ server, openApp, previewUrl }) => {
    const { dancer, danceClass } = await createBookableClass(server);
    const page = await openApp(dancer);

    await captureUntilLoaded(page, 'class', /\/v1\/classes/, async () => {
      await page.goto(`${previewUrl}app.html?link=eightcount://classes/${danceClass.id}-removed`);
      await page.getByRole('button', { name: 'Back' }).waitFor();
    });
    await findText(page, 'This is no longer available').waitFor();
    await captureScreen(page, 'catalog/class-not-found');
  });

  test('longest text', async ({ server, openApp }) => {
    const title = 'Bharatanatyam adavus, abhinaya and complete margam preparation for an arangetram';
    const longText = 'Learn every step slowly, then dance it at full speed. '.repeat(37);
    await createIndexedClass(
      server,
      {
        title,
        description: longText,
        styleId: 'west-coast-swing',
        level: 'intermediate',
        priceMinor: 125_000_050,
      },
      {
        displayName: 'Annapoorneshwari Venkatanarasimharajuvaripeta Krishnamoorthy',
        studioName: 'The International Academy of Classical and Contemporary South Asian Dance Drama',
        bio: longText,
        currency: 'IDR',
        timeZone: 'Asia/Kathmandu',
        styleIds: ['bharatanatyam', 'kathak', 'bollywood', 'contemporary', 'west-coast-swing'],
        languages: ['en', 'hi', 'bn', 'pt', 'de'],
      },
    );
    const page = await openApp(await createDancer(server));
    await findText(page, title).waitFor();
    await captureScreen(page, 'catalog/browse-longest');
    await pressButton(page, /Bharatanatyam adavus/);
    await captureScreen(page, 'catalog/class-longest');
    await pressButton(page, /The International Academy/);
    await findText(page, 'Classes').waitFor();
    await captureScreen(page, 'catalog/instructor-longest');
  });
});

test('reporting a class', async ({ openApp }) => {
  const page = await openApp({ email: DEMO_DANCER_EMAIL });
  await pressButton(page, /Salsa On2 from step one/);
  await pressButton(page, 'Report this class');
  await selectOption(page, 'False or misleading');
  await captureScreen(page, 'catalog/report');

  await pressButton(page, 'Send report');
  await findText(page, 'Thanks for telling us').waitFor();
  await captureScreen(page, 'catalog/report-sent');
});
