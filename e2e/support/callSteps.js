const { expect } = require('@playwright/test');

/** Opens Log call from the Desk for `member`. It types where the focus is, so it hides no tap. */
async function startCall(phone, { name, company = name }) {
  await phone.tapButton('Log call');
  await expect(phone.page.getByRole('searchbox')).toBeFocused();
  const results = phone.page.waitForResponse(
    response => new URL(response.url()).searchParams.get('query') === company,
  );
  await phone.page.keyboard.insertText(company);
  await results;
  // A click on a row that then moves is lost.
  await expect(
    phone.page
      .getByRole('button')
      .filter({ hasText: /\S/, hasNotText: company }),
  ).toHaveCount(0);
  await phone.tapButton(new RegExp(name));
}

module.exports = { startCall };
