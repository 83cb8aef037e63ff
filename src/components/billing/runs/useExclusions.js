import { useState } from 'react';

/** Holds the companies that staff leave out of each month's billing run, and returns those of `month`. */
export function useExclusions(month) {
  const [companyIdsByMonth, setCompanyIdsByMonth] = useState({});
  const companyIds = companyIdsByMonth[month] ?? [];
  const hasCompany = company => companyIds.includes(company.id);

  function toggleCompany(company) {
    const nextIds = hasCompany(company)
      ? companyIds.filter(id => id !== company.id)
      : [...companyIds, company.id];
    setCompanyIdsByMonth({ ...companyIdsByMonth, [month]: nextIds });
  }

  return { companyIds, hasCompany, toggleCompany };
}
