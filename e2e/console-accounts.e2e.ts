import { button } from './support/app.ts';
import { expectAccessible } from './support/axe.ts';
import { expect, openConsole, test } from './support/fixtures.ts';
import { expectLegible } from './support/legibility.ts';

test('the review queue is oldest first, and search finds a partner in any status', async ({ page, town }) => {
  await town.applicant({ name: 'Queued Zahir' });
  await openConsole(page, '/partners/', await town.staffAccount('operations'));
  await town.applicant({ name: 'Queued Anil' });
  await expect(page.getByRole('link', { name: /^Queued/ })).toHaveText(['Queued Zahir', 'Queued Anil']);
  await expect(button(page, 'Issue a sign-in code')).toHaveCount(0);
  await expectLegible(page, 'review queue');

  await town.partner({ name: 'সুমন সরকার', vehicleType: 'motorbike', vehicleNumber: 'WB66Q4321' });
  await page.getByRole('searchbox').fill('wb-66-q');
  await page.getByRole('link', { name: 'সুমন সরকার' }).click();
  await expect(page.getByRole('region', { name: 'Details' })).toContainText('Motorbike, WB 66 Q 4321');
  await expect(page.getByRole('img', { name: 'Driving licence' })).toBeVisible();
  await expectLegible(page, 'partner');
  await page.setViewportSize({ width: 360, height: 740 });
  await expectAccessible(page);
});

test('an admin adds and disables a member, who sets their own password, and the audit log has it all', async ({
  browser,
  page,
  town,
}) => {
  await openConsole(page, '/staff/');
  await button(page, 'Add a member').click();
  await page.getByLabel('Username').fill('Night.Desk');
  await page.getByLabel('New password').fill('short');
  await button(page, 'Add').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('Use at least 10 characters.');
  await expectLegible(page, 'new member');
  await page.getByLabel('New password').fill('a first password');
  await button(page, 'Add').click();
  await expect(page.getByRole('row', { name: /night\.desk Support Active/ })).toBeVisible();
  await expectLegible(page, 'staff');

  const member = await browser.newPage({ baseURL: town.url });
  await openConsole(member, '/', { username: 'night.desk', password: 'a first password' });
  await expect(member.getByRole('link', { name: /Staff|Audit log|Partners/ })).toHaveCount(0);
  await button(member, 'Change my password').click();
  await member.getByLabel('Current password').fill('a first password');
  await member.getByLabel('New password').fill('a password of my own');
  await button(member, 'Change').click();
  await expect(member.getByText('Password changed')).toBeVisible();
  await member.getByRole('banner').getByText('Live').waitFor();
  await expect(member.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Edit night.desk').click();
  await page.getByLabel('Disabled').check();
  await button(page, 'Save').click();
  await expect(button(member, 'Sign in')).toBeVisible();
  await member.context().close();

  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(page.getByRole('row').filter({ hasText: 'night.desk' })).toHaveText([
    /adminStaff: change.*disabled: true/,
    /night\.deskStaff: sign in/,
    /night\.deskStaff: change.*newPassword: true/,
    /night\.deskStaff: sign in/,
    /adminStaff: create/,
  ]);
  await expectLegible(page, 'audit log');
});
