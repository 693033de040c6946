import type { Ref } from 'react';
import { View, type ViewInstance } from 'react-native';

import { TableHead } from '@/components/ui/Table';
import type { FastingRow } from '@/lib/domain/fasting/fasting-table';
import { useToday } from '@/lib/hooks/use-timetable';

import { FastingTableRow } from './FastingTableRow';
import { useTableLayout } from './TableLayout';

/** Separate from the rows, so that it can be a sticky header. Hidden from screen readers: each row names its values. */
export function FastingTableHead() {
  const { columns } = useTableLayout();
  return (
    <View aria-hidden testID="fasting-table-head" className="bg-page">
      <View className="overflow-hidden rounded-t-xl border-x border-t border-line">
        <TableHead columns={columns} />
      </View>
    </View>
  );
}

interface FastingTableRowsProps {
  /** The table's accessible name. */
  label: string;
  rows: FastingRow[];
  todayRowRef: Ref<ViewInstance>;
}

export function FastingTableRows({ label, rows, todayRowRef }: FastingTableRowsProps) {
  const layout = useTableLayout();
  const today = useToday();
  return (
    <View role="table" aria-label={label}>
      {rows.map((row, index) => {
        const isToday = row.day.date === today;
        return (
          <FastingTableRow
            key={row.day.date}
            ref={isToday ? todayRowRef : undefined}
            row={row}
            rowIndex={index}
            layout={layout}
            isToday={isToday}
          />
        );
      })}
    </View>
  );
}
