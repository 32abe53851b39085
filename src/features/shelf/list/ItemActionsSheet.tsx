import { ListRow, RowGroup, Sheet } from '@/components/ui';

import { useItemActions, type ListedItem } from './useItemActions';

interface ItemActionsSheetProps {
  listedItem: ListedItem;
  onClose: () => void;
}

export function ItemActionsSheet({ listedItem, onClose }: ItemActionsSheetProps) {
  const actions = useItemActions(listedItem);
  return (
    <Sheet isOpen title={listedItem.item.name} onClose={onClose}>
      <RowGroup>
        {actions.map(({ name, onSelect, ...rowProps }) => (
          <ListRow
            key={name}
            {...rowProps}
            trailing={false}
            onPress={() => {
              onClose();
              onSelect();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
