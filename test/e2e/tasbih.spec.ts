import { closeSheet, expect, openApp, restartApp, runSql, test } from './app';

/** Taps within one task, so that no render happens between the taps. */
function tapCounter(page, tapCount) {
  return page.getByTestId('tasbih-tap-target').evaluate((element, clickCount) => {
    for (let index = 0; index < clickCount; index++) element.click();
  }, tapCount);
}

function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

async function submitText(page, text) {
  await page.getByRole('textbox').fill(text);
  await clickButton(page, 'Save');
}

function expectCount(page, count) {
  return expect(page.getByTestId('tasbih-count')).toHaveText(String(count));
}

function expectStoredCounters(page, expected) {
  return expect
    .poll(() => runSql(page, 'SELECT * FROM tasbih_counters ORDER BY updatedAt DESC'))
    .toMatchObject(expected);
}

test.beforeEach(({ page }) => openApp(page, '/tasbih'));

test('acceptance check 9: 33 taps vibrate once, and a restart restores the count', async ({ page }) => {
  const vibrations = await page.evaluateHandle(() => {
    const patterns = [];
    navigator.vibrate = (pattern) => patterns.push(pattern);
    return patterns;
  });
  await tapCounter(page, 32);
  expect(await vibrations.jsonValue()).toHaveLength(0);

  await page.getByTestId('tasbih-tap-target').click();
  await expect(page.getByText('Target reached')).toBeVisible();
  expect(await vibrations.jsonValue()).toHaveLength(1);

  await expectStoredCounters(page, [{ count: 33 }]);
  await restartApp(page, '/tasbih');
  await expectCount(page, 33);
});

test('1,000 fast taps survive a restart', async ({ page }) => {
  await tapCounter(page, 1000);
  await restartApp(page, '/tasbih');
  await expectCount(page, 1000);
});

test('a failed write shows the error and keeps counting until a retry saves the count', async ({ page }) => {
  await runSql(page, 'PRAGMA query_only = ON');
  await tapCounter(page, 2);
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await tapCounter(page, 3);
  await expectCount(page, 5);

  await runSql(page, 'PRAGMA query_only = OFF');
  await clickButton(page, 'Try again');

  await expectStoredCounters(page, [{ count: 5 }]);
});

test('reset clears the count only after confirmation', async ({ page }) => {
  await tapCounter(page, 5);
  await clickButton(page, 'Reset');
  await clickButton(page, 'Cancel');
  await expectCount(page, 5);

  await clickButton(page, 'Reset');
  await clickButton(page.getByRole('dialog'), 'Reset');
  await expectCount(page, 0);
});

test('a counter is saved, renamed, resumed and deleted without losing the unnamed count', async ({ page }) => {
  const counterPicker = page.getByTestId('counter-picker');
  await tapCounter(page, 12);
  await clickButton(page, 'Save counter');
  await submitText(page, 'Durud');
  await counterPicker.click();
  await clickButton(page, 'Start a new count');
  await tapCounter(page, 4);

  await counterPicker.click();
  await clickButton(page, 'Rename Durud');
  await submitText(page, 'Istighfar');
  await expectStoredCounters(page, [{ name: null }, { name: 'Istighfar' }]);
  await page.getByRole('button', { name: /^Istighfar/ }).click();
  await expectCount(page, 12);

  await counterPicker.click();
  await clickButton(page, 'Delete Istighfar');
  await clickButton(page, 'Delete');
  await expectCount(page, 4);
  await expectStoredCounters(page, [{ name: null, count: 4 }]);
});

test('an invalid custom target shows its error and can be corrected in Bangla digits', async ({ page }) => {
  await page.getByRole('radio', { name: 'Custom' }).click();
  await submitText(page, '10000');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 1 to 9999.');

  await submitText(page, '৩১৩');

  await expect(page.getByText('0 / 313')).toBeVisible();
});

test('closing a sheet with typed text asks first', async ({ page }) => {
  await clickButton(page, 'Save counter');
  await page.getByRole('textbox').fill('Durud');
  await closeSheet(page);
  await clickButton(page, 'Keep editing');
  await expect(page.getByRole('textbox')).toHaveValue('Durud');
});
