import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

interface SheetRowProps extends Omit<ListRowProps, 'onPress'> {
  /** The sheet's content. It is rendered only while the sheet is open. */
  children: ReactNode;
}

/** A row that opens a sheet with the same title. */
export function SheetRow({ children, ...rowProps }: SheetRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow onPress={() => setIsOpen(true)} {...rowProps} />
      {isOpen && (
        <Sheet
          title={rowProps.title}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          {children}
        </Sheet>
      )}
    </>
  );
}
