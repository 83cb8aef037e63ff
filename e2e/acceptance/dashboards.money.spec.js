const { test, expect } = require('../support/fixtures');
const { openDeskPage } = require('../support/memberSteps');

test('staff remind a company that is late', async ({ openPhone }) => {
  const phone = await openDeskPage(openPhone, 'Money');
  await phone.tapButton('1–30 days');

  await phone.getButton('Remind Brightpath Tutoring').dblclick();

  await expect(
    phone.getText('Reminded Brightpath Tutoring of 1 invoice'),
  ).toBeVisible();
  await expect(
    phone.getButton(/^Brightpath Tutoring.*Reminded today/),
  ).toBeVisible();
  await expect(phone.getButton('Remind Brightpath Tutoring')).toBeDisabled();
});

test("a month's figure opens rows with the same total", async ({
  openPhone,
}) => {
  const phone = await openDeskPage(openPhone, 'Money');
  await phone.chooseOption('December 2026');
  const [amount] = (await phone.getButton('Plans').innerText()).match(
    /\$[\d,.]+/,
  );

  await phone.tapButton('Plans');

  await expect(phone.getText(/^Dec 2026 · \d+ lines$/)).toBeVisible();
  await expect(phone.getText(amount)).toBeVisible();
});
