export function updateById<Item extends { id: string }>(
  items: Item[],
  id: string,
  changes: Partial<NoInfer<Item>>,
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}
