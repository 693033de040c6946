import { type ReactNode, useState } from 'react';

import { DoneSheet } from './DoneSheet';
import { ListRow, type ListRowProps } from './ListRow';

interface SheetRowProps extends Omit<ListRowProps, 'onPress'> {
  /** The sheet's content. It is rendered only while the sheet is open. */
  children: ReactNode;
}

/** A row that opens a sheet with the same title. */
export function SheetRow({ children, ...rowProps }: SheetRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow onPress={() => setIsOpen(true)} {...rowProps} />
      {isOpen && (
        <DoneSheet title={rowProps.title} onClose={() => setIsOpen(false)}>
          {children}
        </DoneSheet>
      )}
    </>
  );
}
