export const COMMUNITY_SENTENCES = {
  report_reopened: () => describeReport('reopened a'),
  report_resolved: () => describeReport('resolved a'),
};

function describeReport(text) {
  return { text, name: 'reported message', link: { routeName: 'DeskReports' } };
}
