import type { ReactNode, Ref } from 'react';
import { View, type ViewInstance, type ViewProps } from 'react-native';

import { mergeClasses } from '@/lib/theme/merge-classes';

import { Card } from './Card';
import { Text } from './Text';

export interface TableColumn {
  title: string;
  /** The column's share of the width. Defaults to 1. */
  flex?: number;
  isLeftAligned?: boolean;
}

function getCellStyle({ flex = 1, isLeftAligned }: TableColumn) {
  return { flex, alignItems: isLeftAligned ? 'flex-start' : 'center' } as const;
}

function getTextClasses({ isLeftAligned }: TableColumn): string {
  return isLeftAligned ? 'text-left' : 'text-center';
}

export function Table(props: Omit<ViewProps, 'className'>) {
  return <Card role="table" className="overflow-hidden p-0" {...props} />;
}

export function TableHead({ columns }: { columns: TableColumn[] }) {
  return (
    <View role="row" className="flex-row items-center gap-1 border-b border-line bg-inset px-2.5 py-2">
      {columns.map((column, index) => (
        <View key={index} role="columnheader" style={getCellStyle(column)}>
          <Text variant="caption" weight="bold" tone="muted" className={getTextClasses(column)}>
            {column.title}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface TableRowProps extends ViewProps {
  ref?: Ref<ViewInstance>;
  columns: TableColumn[];
  /** One per column. A string gets the default text style. */
  cells: ReactNode[];
  rowIndex: number;
  isHighlighted?: boolean;
  /** A cell that spans the row, above the columns. */
  header?: ReactNode;
  /** A cell that spans the row, below the columns. */
  footer?: ReactNode;
}

export function TableRow({
  columns,
  cells,
  rowIndex,
  isHighlighted,
  header,
  footer,
  className,
  ...props
}: TableRowProps) {
  return (
    <View
      role="row"
      className={mergeClasses(
        'flex-row items-center gap-1 px-2.5 py-2',
        Boolean(header || footer) && 'flex-wrap',
        rowIndex % 2 === 0 ? 'bg-card' : 'bg-zebra',
        isHighlighted && 'bg-brand-tint',
        className,
      )}
      {...props}
    >
      {header ? (
        <View role="rowheader" className="w-full">
          {header}
        </View>
      ) : null}
      {columns.map((column, index) => (
        <View key={index} role="cell" style={getCellStyle(column)}>
          {typeof cells[index] === 'string' ? (
            <Text weight={isHighlighted ? 'bold' : 'regular'} className={getTextClasses(column)}>
              {cells[index]}
            </Text>
          ) : (
            cells[index]
          )}
        </View>
      ))}
      {footer ? (
        <View role="cell" className="w-full">
          {footer}
        </View>
      ) : null}
    </View>
  );
}
