const { RECEPTIONIST, createMember } = require('../support/api');
const { test, expect } = require('../support/fixtures');

test('an announcement is on Home until staff end it', async ({ openPhone }) => {
  const memberPhone = await openPhone(await createMember({ planId: null }));
  const staffPhone = await openPhone(RECEPTIONIST);
  await staffPhone.tapButton('Announce');
  await staffPhone.tapButton('New announcement');
  await staffPhone.fillFields({
    Title: 'Water is off',
    Message: 'Until noon.',
  });
  await staffPhone.tapButton('Send to everyone');
  await staffPhone.tapButton('Send now');
  await expect(memberPhone.getText('Water is off')).toBeVisible();

  await staffPhone.tapButton('End now: Water is off');
  await staffPhone.tapButton('End announcement');

  await expect(memberPhone.getText('Water is off')).toBeHidden();
});
