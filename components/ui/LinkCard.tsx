import { mergeClasses } from '@/lib/theme/merge-classes';

import { ListRow, type ListRowProps } from './ListRow';

interface LinkCardProps extends ListRowProps {
  isFeatured?: boolean;
}

/** A row that stands alone as a card. */
export function LinkCard({ isFeatured, className, ...props }: LinkCardProps) {
  const colorClasses = isFeatured ? 'border-brand-line bg-brand-tint' : 'border-line bg-card';
  return <ListRow className={mergeClasses('rounded-xl border', colorClasses, className)} {...props} />;
}
