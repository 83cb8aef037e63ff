import { Children, Fragment } from 'react';
import Card from './Card';
import Divider from './Divider';

/** A card of rows with dividers between them. `header` sits above the rows, edge to edge. */
export default function RowGroup({ header, children }) {
  return (
    <Card padded={false}>
      {header}
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
