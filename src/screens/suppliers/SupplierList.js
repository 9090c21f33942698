import { CardList, QueryState } from '../../components';
import { SupplierRow } from './SupplierRow';

/** The rows of `query`, which comes from useSuppliers. */
export function SupplierList({ query, selectedId, onSelect, ...listProps }) {
  return (
    <QueryState query={query}>
      <CardList
        pagedQuery={query}
        {...listProps}
        renderItem={({ item }) => (
          <SupplierRow
            supplier={item}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item)}
          />
        )}
        extraData={selectedId}
      />
    </QueryState>
  );
}
