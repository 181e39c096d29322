import { expect } from '@playwright/test';
import { createBookableClass } from '../../apps/server/test/support/bookingFactories.ts';
import { pressButton } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

const MONDAY_RULES = [{ weekday: 1, startLocal: '18:00', endLocal: '20:00' }];

test('a dancer in Berlin sees a New York class’s slots in both zones', async ({ server, openApp }) => {
  const { dancer } = await createBookableClass(server, { rules: MONDAY_RULES });
  const page = await openApp(dancer);
  await pressButton(page, /Salsa On2 from step one/);

  await pressButton(page, 'Pick a time');

  await expect(page.getByLabel('Open times').getByRole('radio')).toHaveText([
    'Mon 18:00 New YorkTue 00:00 your time',
    'Mon 19:00 New YorkTue 01:00 your time',
  ]);
});
