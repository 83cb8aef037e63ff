import { Fragment } from 'react';
import Column from '../../ui/Column';
import DetailRow from '../../ui/DetailRow';
import Footnote from '../../ui/Footnote';
import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';
import Skeleton from '../../ui/Skeleton';
import { formatTotalChange } from './chargeLabels';
import ChargeRow from './ChargeRow';

/**
 * What a change does to each company's charges. `price` comes from useChangePrice; SubmitFooter shows its
 * error, and the total of a single company.
 */
export default function EffectPreview({ price }) {
  if (!price || price.query.isPaused) return null;
  if (!price.query.data)
    return price.query.isError ? null : <Skeleton rowCount={2} />;
  const { effects, currency } = price.query.data;
  if (effects.length === 0) return null;
  return (
    <Column gap="md">
      {effects.map(effect => (
        <Fragment key={effect.company.id}>
          <SectionLabel title={`Effect on ${effect.company.name}`} />
          <RowGroup>
            {effect.lines.map((line, index) => (
              <ChargeRow
                key={index}
                title={line.description}
                subtitle={line.detail}
                amount={line.amount}
                currency={currency}
              />
            ))}
            {effects.length > 1 && (
              <DetailRow
                label="Next invoice"
                value={formatTotalChange(effect, currency)}
              />
            )}
          </RowGroup>
        </Fragment>
      ))}
      <Footnote>
        Lines are before tax and run through the first full month. The next
        invoice includes tax.
      </Footnote>
    </Column>
  );
}
