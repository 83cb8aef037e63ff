import {
  formatAbsoluteMoney,
  formatMoney,
  isNegativeAmount,
} from '../../../lib/money';

function formatTotal(total, currency) {
  return isNegativeAmount(total)
    ? `${formatAbsoluteMoney(total, currency)} credit`
    : formatMoney(total, currency);
}

export function formatTotalChange({ totalBefore, totalAfter }, currency) {
  const newTotal = formatTotal(totalAfter, currency);
  return totalBefore === totalAfter
    ? `Stays ${newTotal}`
    : `${formatTotal(totalBefore, currency)} → ${newTotal}`;
}

export function summarizeEffects({ effects, currency }) {
  if (effects.length === 1)
    return {
      label: 'Next invoice',
      value: formatTotalChange(effects[0], currency),
    };
  return {
    label: 'Charges',
    value:
      effects.length === 0
        ? 'No change'
        : `Change for ${effects.length} companies`,
  };
}

export function formatSubscriptionName({ description, memberId }) {
  return memberId ? `${description} plan` : description;
}

/** Returns null for a `quantity` of 1, whose price is the row's amount. */
export function formatUnits({ quantity, unitPrice }, currency) {
  return quantity === 1
    ? null
    : `${quantity} × ${formatMoney(unitPrice, currency)}`;
}
