import { expect } from '@playwright/test';
import { DAY } from '@partner/domain/rules/time';
import { test } from './support/delivery.ts';

test.use({ ownServer: {} });

test('a summary shows the bonus that the delivery earned, and Home the next one', async ({
  courier,
  town,
}) => {
  const terms = { rule: 'deliveries_count', startsAt: new Date(), endsAt: new Date(Date.now() + DAY) };
  await town.admin.post('/ops/incentives', { ...terms, title: 'First ride', target: 1, bonus: 40_00 });
  await town.admin.post('/ops/incentives', { ...terms, title: 'Ten rides', target: 10, bonus: 100_00 });
  const partner = await courier();
  const order = await partner.reachDoor();
  await partner.giveCode('delivered', order.deliveryOtp);

  const summary = partner.page.getByRole('dialog', { name: 'Delivered' });
  await expect(summary).toContainText(/1 of 1 delivery\+₹40.*Bonus earned/);
  await partner.tap('Done');
  await expect(partner.page.getByRole('button', { name: 'Ten rides' })).toContainText('1 of 10 deliveries');
});
