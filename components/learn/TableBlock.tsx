import { useState } from 'react';
import { View } from 'react-native';

import { ReaderText } from '@/components/reader/ReaderText';
import { ListGroup } from '@/components/ui/ListGroup';
import { Table, TableHead, TableRow } from '@/components/ui/Table';
import { TextWidthProbe } from '@/components/ui/TextWidthProbe';
import { useSetting } from '@/lib/hooks/use-store';

/** In line heights, at the default reader scale. */
const MIN_COLUMN_WIDTH = 3.45;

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
  const [readerScalePercent] = useSetting('readerScalePercent');
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const requiredWidth = props.titles.length * MIN_COLUMN_WIDTH * (readerScalePercent / 100);
  return (
    <View>
      <TextWidthProbe onMeasure={setAvailableWidth} />
      {requiredWidth <= availableWidth ? <GridTable {...props} /> : <StackedTable {...props} />}
    </View>
  );
}
