import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

interface ContentsButtonProps {
  /** The button's accessible name and the sheet's title. */
  label: string;
  headings: string[];
  onSelect: (headingIndex: number) => void;
}

/** A header button that opens a table of contents. */
export function ContentsButton({ label, headings, onSelect }: ContentsButtonProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectHeading(index: number): void {
    setIsOpen(false);
    onSelect(index);
  }

  return (
    <>
      <IconButton icon="list-outline" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ListGroup>
            {headings.map((heading, index) => (
              <ListRow key={index} title={heading} trailing={null} onPress={() => selectHeading(index)} />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
