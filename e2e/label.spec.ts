import { expect } from '@playwright/test';

import { test } from './app';
import { cases } from '../test/cases';

test.beforeEach(({ app }) => app.open());

async function fillSheet(app, { dose, dose_unit, water, water_unit }) {
  const [unit, cap] = dose_unit.split(' of ');
  await app.id('label-dose').fill(dose);
  await app.choose('label-dose-unit', unit);
  if (cap) await app.id('label-cap').fill(cap);
  if (water) await app.id('label-water').fill(water);
  if (water && unit !== 'parts') await app.choose('label-water-unit', water_unit);
}

async function fromLabel(app, dose, dose_unit, water, water_unit) {
  await app.id('label-open').tap();
  await fillSheet(app, { dose, dose_unit, water, water_unit });
  await app.id('label-apply').tap();
}

test('every measure goes through the sheet', async ({ app }) => {
  const others = [
    {
      dose: '1/4',
      dose_unit: 'cup',
      water: '4',
      water_unit: 'US quart',
      ratio: '64',
      batch_ml: '640',
      part_a: '10.0 ml',
    },
    {
      dose: '1',
      dose_unit: 'tbsp',
      water: '750',
      water_unit: 'ml',
      ratio: '50',
      batch_ml: '500',
      part_a: '10.0 ml',
    },
  ];
  for (const row of [...cases('labels'), ...others]) {
    await app.id('label-open').tap();
    await fillSheet(app, row);
    await expect(app.id('label-ratio')).toHaveText(`1 : ${row.ratio}`);
    await app.id('label-apply').tap();
    await expect(app.id('ratio-a')).toHaveValue(row.ratio);
    await app.id('amount').fill(row.batch_ml);
    await expect(app.id('result-a')).toHaveText(row.part_a);
  }
});

test('tomato feed at 20 ml per 4.5 L in a 9 L can, saved and used again', async ({ app, page }) => {
  await fromLabel(app, '20', 'ml', '4.5', 'L');
  await app.id('amount').fill('9');
  await app.button('Did you mean 9 L?').tap();
  await expect(app.id('dose')).toHaveText('40.0 ml');
  await app.button('Save as fertilizer').tap();
  await expect(app.id('editor-ratio-a')).toHaveValue('225');
  await expect(app.id('editor-note')).toHaveValue('Label: 20 ml per 4.5 L.');
  await app.id('editor-name').fill('Tomato feed');
  await app.id('editor-save').tap();
  await expect(app.id('fertilizer-chip')).toContainText('Tomato feed');
  await app.select('Hyponex');
  await page.reload();
  await app.select('Tomato feed');
  await expect(app.id('dose')).toHaveText('40.0 ml');
});

test.describe('on a US phone', () => {
  test.use({ locale: 'en-US' });

  test('1 tsp per US gallon in a 2-gallon can', async ({ app }) => {
    await fromLabel(app, '1', 'tsp', '1', 'US gal');
    const before = await app.radio('2 US gal').boundingBox();
    await app.radio('2 US gal').tap();
    await expect(app.radio('2 US gal')).toBeChecked();
    expect(await app.radio('2 US gal').boundingBox()).toEqual(before);
    await expect(app.id('dose-hint')).toHaveText('That is 2 tsp of 5 ml. Top up to 2 US gal.');
  });
});

test('seedlings at half strength in 500 ml', async ({ app }) => {
  await app.select('Hyponex');
  await app.radio('½ strength').tap();
  await app.radio('500 ml').tap();
  await expect(app.id('ratio-a')).toHaveValue('1000');
  await expect(app.id('dose-hint')).toContainText('That is 0.50 ml, or 10 drops of 0.05 ml.');
});

test('Hyponica in a 20 L tank', async ({ app }) => {
  await app.mix('Hyponica', '20 L');
  await expect(app.id('dose')).toHaveText('A40.0 mlB40.0 ml');
  await expect(app.id('dose-hint')).toContainText(
    'Start with the water. Stir in A, then B, and top up to 20 L. Never mix the concentrates.',
  );
});

test('an orchid at 2000 in a 300 ml sprayer', async ({ app }) => {
  await app.mix('1:2000', '300');
  await expect(app.id('dose')).toHaveText('0.2 ml');
  await expect(app.id('dose-hint')).toContainText('That is 0.15 ml, or 3 drops of 0.05 ml.');
  await app.button('1 ml makes 2 L').tap();
  await expect(app.id('dose')).toHaveText('1.0 ml');
});

test('a dose typed as the ratio leads to the sheet, with the water left to the user', async ({
  app,
}) => {
  await fromLabel(app, '10', '%');
  await app.id('ratio-a').fill('20');
  await app.button('That is very strong. Is 20 the dose on the label?').tap();
  await expect(app.id('label-dose')).toHaveValue('20');
  await expect(app.id('label-water')).toHaveValue('');
  await expect(app.id('label-apply')).toBeDisabled();
  await app.id('label-water').fill('0.001');
  await expect(app.text('That dose leaves no room for water. Check the units.')).toBeVisible();
});

test('a fraction needs no slash, and the last units are offered first', async ({ app, page }) => {
  await app.id('label-open').tap();
  await fillSheet(app, { dose: '1', dose_unit: 'tbsp', water: '1', water_unit: 'UK gal' });
  await app.button('½, one half').tap();
  await expect(app.id('label-dose')).toHaveValue('1½');
  await app.id('label-apply').tap();
  await expect(app.id('ratio-a')).toHaveValue('202');
  await page.reload();
  await app.id('label-open').tap();
  for (const [group, unit] of [
    ['label-dose-unit', 'tbsp'],
    ['label-water-unit', 'UK gal'],
  ]) {
    await expect(app.id(group).getByRole('radio').first()).toHaveText(unit);
    await expect(app.id(group).getByRole('radio').first()).toBeChecked();
  }
});

test("in the editor the label fills the cap size and an empty note, but not the user's own", async ({
  app,
}) => {
  await app.open('editor');
  await fromLabel(app, '2', 'capfuls of 10', '4.5', 'L');
  await expect(app.id('editor-ratio-a')).toHaveValue('225');
  await expect(app.id('editor-cap')).toHaveValue('10');
  await expect(app.id('editor-note')).toHaveValue('Label: 2 capfuls of 10 ml per 4.5 L.');
  await app.id('editor-note').fill('Mine');
  await fromLabel(app, '5', 'ml', '1', 'L');
  await expect(app.id('editor-note')).toHaveValue('Mine');
});
