import { indiaDay, shiftDay } from '@partner/domain/rules/time';
import { examinePhoto, plainPhoto, sidewaysPhoto, SVG } from '../backend/test/photos.ts';
import { button, openApp, openTab, shown, WORDS } from './support/app.ts';
import { expect, openConsole, test } from './support/fixtures.ts';
import { addPhoto, askForCode, chooseFile, documentRow, enterCode, field } from './support/joining.ts';
import { expectLegible } from './support/legibility.ts';
import { unusedNumber } from './support/town.ts';

const DOCUMENTS = ['Identity proof', 'Driving licence', 'Selfie', 'Bank or UPI proof'];
const DETAILS = {
  name: 'Sample Partner',
  dob: '1995-04-12',
  vehicleType: 'scooter',
  vehicleNumber: 'WB66AB1234',
  pincode: '732101',
};

test('acceptance check 1: a new number registers, and Documents lists 4 required items, all missing', async ({
  browser,
  town,
}) => {
  const phone = unusedNumber();
  const app = await openApp(browser, town.url);
  await askForCode(app, `0${phone.slice(0, 5)}-${phone.slice(5)}`);
  await enterCode(app, '123456');
  await field(app, 'Full name').fill('Sample Partner');
  await field(app, 'Date of birth').fill('১২.৪.১৯৯৫');
  await app.getByRole('radio', { name: 'Scooter' }).click();
  await field(app, 'Vehicle number').fill('wb 66 ab 1234');

  await test.step('what was typed survives a restart', async () => {
    await app.waitForFunction(() => JSON.stringify(localStorage).includes('wb 66 ab 1234'));
    await app.reload();
    await expect(field(app, 'Vehicle number')).toHaveValue('wb 66 ab 1234');
  });
  await field(app, 'Home PIN code').fill('732 101');
  await button(app, 'Continue').click();

  await expect(app.getByRole('listitem')).toHaveText(DOCUMENTS.map((name) => new RegExp(`${name}.*Missing`)));
  await expect(button(app, 'Submit for review')).toBeDisabled();
  expect((await town.admin.get(`/ops/partners?search=${phone}`)).items).toMatchObject([DETAILS]);
  await app.context().close();
});

test('acceptance check 2: submitting all documents shows pending, and the Dashboard is locked', async ({
  browser,
  town,
}) => {
  const rider = await town.newcomer();
  await rider.ok('PUT', '/partner', DETAILS);
  const app = await openApp(browser, town.url, { rider });
  for (const name of DOCUMENTS) {
    await addPhoto(app, name, await plainPhoto(), name === 'Selfie' ? 'Take a photo' : undefined);
    await expect(documentRow(app, name)).toContainText('Uploaded');
  }
  await button(app, 'Submit for review').click();
  await expect(shown(app, 'Pending review')).toBeVisible();

  for (const path of ['', 'earnings']) {
    await app.goto(`${town.url}/app/${path}`);
    await expect(shown(app, 'Pending review')).toBeVisible();
    await expect(app.getByRole('tab').or(app.getByRole('switch'))).toHaveCount(0);
  }
  await app.context().close();
});

test('staff reject a document, the partner uploads again, and approval, suspension and reinstatement arrive live', async ({
  browser,
  page,
  town,
}) => {
  const rider = await town.applicant({ name: 'Reviewed Partner' });
  const app = await openApp(browser, town.url, { rider });
  await expect(shown(app, 'Pending review')).toBeVisible();
  const decide = async (verb: string, reason?: string) => {
    await button(page, `${verb} partner`).click();
    if (reason) await page.getByLabel('Reason').fill(reason);
    await button(page, verb).and(page.getByRole('dialog').getByRole('button')).click();
  };

  await openConsole(page, '/partners/');
  await page.getByRole('link', { name: 'Reviewed Partner' }).click();
  const identity = page.getByRole('region', { name: 'Identity proof' });
  await expect(identity.getByRole('img', { name: 'Identity proof' })).toHaveJSProperty('naturalWidth', 640);
  await identity.getByRole('button', { name: 'Reject' }).click();
  await page.getByLabel('Reason').fill('<b>ছবি ঝাপসা</b>');
  await button(page, 'Reject document').click();
  await expect(button(page, 'Approve partner')).toBeDisabled();

  await expect(shown(app, 'Not approved')).toBeVisible();
  await expect(documentRow(app, 'Identity proof')).toContainText('<b>ছবি ঝাপসা</b>');
  await expect(button(app, 'Submit for review')).toBeDisabled();
  await button(app, 'Upload a new photo').click();
  await chooseFile(app, 'Choose from gallery', await plainPhoto('#c2a67a'));
  await button(app, 'Submit for review').click();
  await expect(shown(app, 'Pending review')).toBeVisible();

  await expect(identity).toContainText('Uploaded');
  await identity.getByRole('button', { name: 'Approve' }).click();
  await expect(documentRow(app, 'Identity proof')).toContainText('Approved');
  await decide('Approve');
  await expect(app.getByRole('switch', { name: 'Online' })).toBeVisible();

  await decide('Suspend', 'Goods not returned');
  await expect(shown(app, 'Reason: Goods not returned')).toBeVisible();
  await expect(app.getByRole('switch')).toHaveCount(0);
  await decide('Reinstate');
  await expect(app.getByRole('switch', { name: 'Online' })).toBeVisible();

  await test.step('a new name goes back to review, after a warning', async () => {
    await openTab(app, 'Profile');
    await app.getByRole('button', { name: WORDS.en.support.profile.edit }).click();
    await field(app, 'Full name').fill('Renamed Partner');
    await button(app, 'Back').click();
    await button(app, 'Keep editing').click();
    await button(app, 'Save').click();
    await button(app, 'Save and send for review').click();
    await expect(shown(app, 'Pending review')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Renamed Partner' })).toBeVisible();
  });
  await app.context().close();
});

test('a 12-megapixel sideways photo survives lost signal and arrives upright, and unfit files leave it in place', async ({
  browser,
  town,
}) => {
  const rider = await town.newcomer();
  await rider.ok('PUT', '/partner', DETAILS);
  const photo = await sidewaysPhoto({ grain: 30 });
  expect(photo.length).toBeGreaterThan(3_000_000);
  const app = await openApp(browser, town.url, { rider });
  const row = documentRow(app, 'Identity proof');
  await expect(row).toContainText('Missing');

  await app.context().setOffline(true);
  await addPhoto(app, 'Identity proof', photo);
  await expect(row).toContainText('The new photo was not saved', { timeout: 60_000 });
  await app.context().setOffline(false);
  await row.getByRole('button', { name: 'Retry' }).click();
  await expect(row).toContainText('Uploaded');
  const [stored] = (await rider.get('/documents')).items;
  const arrived = await rider.get(stored.fileUrl.replace('/api', ''));
  expect(await examinePhoto(arrived)).toEqual({
    upright: true,
    readable: true,
    metadata: false,
    withinLimit: true,
  });

  const { refusals } = WORDS.en;
  await row.getByRole('button').click();
  for (const [content, type, refusal] of [
    [Buffer.alloc(0), 'image/jpeg', refusals.image_empty],
    [SVG, 'image/svg+xml', refusals.image_not_a_photo],
    [photo.subarray(0, 200_000), 'image/jpeg', refusals.image_damaged],
    [Buffer.from('%PDF-1.7'), 'image/jpeg', refusals.image_not_a_photo],
  ] as const) {
    await chooseFile(app, 'Choose from gallery', content, type);
    await expect(shown(app, refusal)).toBeVisible();
  }
  expect((await rider.get('/documents')).items[0]).toEqual(stored);
  await app.context().close();
});

for (const language of ['en', 'bn'] as const) {
  test(`bad input is refused with its cause, on screens that fit 320 px with large text (${language})`, async ({
    browser,
    town,
  }) => {
    const { account, causes, common } = WORDS[language];
    const app = await openApp(browser, town.url, { cramped: true });
    await app.getByRole('radio', { name: language === 'bn' ? 'বাংলা' : 'English' }).click();
    await askForCode(app, '03512 252000', language);
    await expect(shown(app, causes.not_a_mobile)).toBeVisible();
    await expectLegible(app, 'sign in');
    const phone = unusedNumber();
    await askForCode(app, phone, language);
    await enterCode(app, '654321', language);
    await expect(shown(app, WORDS[language].refusals.wrong_code)).toBeVisible();
    await expectLegible(app, 'code');
    await enterCode(app, '১২৩৪৫৬', language);

    await field(app, account.details.name).fill('মহম্মদ রফিকুল ইসলাম মণ্ডল');
    await field(app, account.details.dob).fill('31/04/1995');
    await field(app, account.details.pincode).fill('733101');
    await button(app, common.continue).click();
    for (const text of [causes.impossible_date, causes.outside_malda, account.details.chooseVehicle]) {
      await expect(shown(app, text)).toBeVisible();
    }
    await expectLegible(app, 'registration');
    // The phone is in Los Angeles and the rule is India's. On 29 February the nearest real day stands in.
    const tomorrow = shiftDay(indiaDay(Date.now()), 1).replace('-02-29', '-03-01');
    await field(app, account.details.dob).fill(`${Number(tomorrow.slice(0, 4)) - 18}${tomorrow.slice(4)}`);
    await expect(shown(app, causes.under_18)).toBeVisible();

    await field(app, account.details.dob).fill('12/04/1995');
    await app.getByRole('radio', { name: common.vehicle.bicycle, exact: true }).click();
    await button(app, common.continue).click();
    await expect(shown(app, `${account.details.pincode}: ${causes.outside_malda}`)).toBeInViewport();
    await field(app, account.details.pincode).fill('732101');
    await button(app, common.continue).click();
    await expect(documentRow(app, account.documents.kind.licence)).toContainText(
      account.documents.state.notNeeded,
    );
    await addPhoto(app, account.documents.kind.bank_proof, await plainPhoto(), account.photo.gallery);
    await expect(shown(app, account.documents.state.uploaded)).toBeVisible();
    await expectLegible(app, 'documents');

    const [{ id }] = (await town.admin.get(`/ops/partners?search=${phone}`)).items;
    const bankProof = (await town.admin.get(`/ops/partners/${id}`)).documents[3];
    await town.admin.post(`/ops/documents/${bankProof.id}/review`, {
      state: 'rejected',
      rejectReason: 'নাম পড়া যাচ্ছে না',
    });
    await town.admin.post(`/ops/partners/${id}/status`, { status: 'rejected', reason: 'ঠিকানা মিলছে না' });
    await expect(shown(app, account.status.rejected.title)).toBeVisible();
    await expect(app.getByText('ঠিকানা মিলছে না')).toBeVisible();
    await expectLegible(app, 'verification status');
    await button(app, account.documents.retake).click();
    await expectLegible(app, 'photo sheet');
    await app.context().close();
  });
}
