import { ScrollView, useWindowDimensions } from 'react-native';

import { ReaderText } from '@/components/reader/ReaderText';
import { Table, TableHead, TableRow } from '@/components/ui/Table';
import { useSetting } from '@/lib/hooks/use-store';

/** At the default text size. */
const MIN_COLUMN_WIDTH = 73;

/** Fills the available width, and scrolls horizontally when large text would otherwise break its words. */
export function TableBlock({ titles, rows }: { titles: string[]; rows: string[][] }) {
  const { fontScale } = useWindowDimensions();
  const [readerScalePercent] = useSetting('readerScalePercent');
  const minWidth = titles.length * MIN_COLUMN_WIDTH * fontScale * (readerScalePercent / 100);
  const columns = titles.map((title) => ({ title, isLeftAligned: true }));

  function renderCell(text: string, columnIndex: number) {
    return (
      <ReaderText variant="body" weight={columnIndex === 0 ? 'semibold' : 'regular'}>
        {text}
      </ReaderText>
    );
  }

  return (
    <ScrollView horizontal persistentScrollbar tabIndex={0} contentContainerStyle={{ width: '100%', minWidth }}>
      <Table className="flex-1">
        <TableHead columns={columns} />
        {rows.map((row, index) => (
          <TableRow key={index} columns={columns} cells={row.map(renderCell)} rowIndex={index} />
        ))}
      </Table>
    </ScrollView>
  );
}
