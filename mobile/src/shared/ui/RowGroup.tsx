import { Children, type PropsWithChildren, type ReactElement } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a line between each two. */
export function RowGroup({
  children,
  testID,
}: PropsWithChildren<{ testID?: string }>): ReactElement {
  return (
    <Card padding="rows" testID={testID}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}
