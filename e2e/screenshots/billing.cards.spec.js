const testCards = require('../../dev/testCards.json');
const { STAFF, createInvoice, createMember } = require('../support/api');
const {
  getBankButton,
  openInvoice,
  submitCard,
} = require('../support/billingSteps');
const { test } = require('../support/fixtures');

test('challenge', async ({ openPhone }) => {
  const member = await createMember();
  await createInvoice(member);
  const phone = await openPhone(member);
  await openInvoice(phone);
  await phone.tapButton('Pay $');
  await submitCard(phone, testCards.challenge);
  await getBankButton(phone, 'Approve').waitFor();
  await phone.takeScreenshots('cards-challenge');
  await getBankButton(phone, 'Fail the check').click();
  await phone.getButton('Try again').waitFor();
  await phone.takeScreenshots('cards-challenge-failed');
  await phone.tapButton('Try again');
  await getBankButton(phone, 'Leave without answering').click();
  await phone.takeScreenshots('cards-challenge-waiting');
  await phone.goBack();
  await phone.takeScreenshots('cards-challenge-invoice');
  await phone.tapButton('Continue payment');
  await phone.tapButton('Cancel payment');
  await phone.getText('Payment cancelled').waitFor();
  await phone.takeScreenshots('cards-challenge-cancelled');
});

test('stalled payment', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await phone.tapButton('Show all');
  await phone.scrollToButton('Check a card payment');
  await phone.takeScreenshots('cards-stalled-todo');
  await phone.tapButton('Check a card payment');
  await phone.takeScreenshots('cards-stalled-invoice');
  await phone.tapButton('Record result');
  await phone.chooseOption('Not charged');
  await phone.takeScreenshots('cards-stalled-form');
  await phone.tapButton('Record result');
  await phone.takeScreenshots('cards-stalled-confirm');
});
