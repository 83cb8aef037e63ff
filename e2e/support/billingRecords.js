// Sets up companies and their charges through the HTTP API.
const { STAFF, callApi, createInvoice, createMember } = require('./api');

/** Invites a member without a plan into the company of `contact`. */
function createColleague(contact) {
  return createMember({
    name: 'Luis Vega',
    company: null,
    companyId: contact.companyId,
    planId: null,
  });
}

function recordCopies(member, quantity, description) {
  return callApi(STAFF, 'POST /desk/usage-entries', {
    memberId: member.id,
    serviceCode: 'copies',
    quantity,
    description,
  });
}

/** Returns the invoice or credit note for the unbilled fees of February. */
function issueFees(member) {
  return createInvoice(member, { includePlanFee: true, lines: [] });
}

/** Returns a member who leaves on February 10 and is owed 350.48 of an invoice of 545.20. */
async function createLeavingMember() {
  const member = await createMember();
  await issueFees(member);
  await callApi(STAFF, `PATCH /desk/members/${member.id}`, {
    endDate: '2027-02-10',
  });
  return member;
}

module.exports = {
  createColleague,
  createLeavingMember,
  issueFees,
  recordCopies,
};
