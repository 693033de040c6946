import { useWindowDimensions, View } from 'react-native';

import { ReaderText } from '@/components/reader/ReaderText';
import { useContentStyle } from '@/components/shell/use-content-style';
import { ListGroup } from '@/components/ui/ListGroup';
import { Table, TableHead, TableRow } from '@/components/ui/Table';
import { useSetting } from '@/lib/hooks/use-store';

/** At the default text size. */
const MIN_COLUMN_WIDTH = 73;
const SECTION_CARD_PADDING = 16;

interface TableBlockProps {
  titles: string[];
  rows: string[][];
}

function renderCell(text: string, columnIndex: number) {
  return (
    <ReaderText key={columnIndex} variant="body" weight={columnIndex === 0 ? 'semibold' : 'regular'}>
      {text}
    </ReaderText>
  );
}

function GridTable({ titles, rows }: TableBlockProps) {
  const columns = titles.map((title) => ({ title, isLeftAligned: true }));
  return (
    <Table>
      <TableHead columns={columns} />
      {rows.map((row, index) => (
        <TableRow key={index} columns={columns} cells={row.map(renderCell)} rowIndex={index} />
      ))}
    </Table>
  );
}

function StackedTable({ titles, rows }: TableBlockProps) {
  return (
    <ListGroup>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} accessible className="px-3 py-2">
          {row.map((text, columnIndex) => renderCell(`${titles[columnIndex]}: ${text}`, columnIndex))}
        </View>
      ))}
    </ListGroup>
  );
}

/** A table whose cells are stacked, each with its column title, when the columns are too narrow for the text size. */
export function TableBlock(props: TableBlockProps) {
  const { width, fontScale } = useWindowDimensions();
  const { paddingHorizontal } = useContentStyle();
  const [readerScalePercent] = useSetting('readerScalePercent');
  const availableWidth = width - 2 * (paddingHorizontal + SECTION_CARD_PADDING);
  const requiredWidth = props.titles.length * MIN_COLUMN_WIDTH * fontScale * (readerScalePercent / 100);
  return requiredWidth <= availableWidth ? <GridTable {...props} /> : <StackedTable {...props} />;
}
