/** Returns each item whose `id` an earlier item has. */
export function findDuplicates<Item extends { id: string }>(items: Item[]): Item[] {
  return items.filter((item, index) => items.findIndex(({ id }) => id === item.id) < index);
}
