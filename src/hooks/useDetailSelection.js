import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useLayout } from '../theme';

/** For a ListDetail: `open(id)` selects the item in a wide window, and else opens `routeName`. */
export function useDetailSelection(routeName, idParam) {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const [selectedId, setSelectedId] = useState(null);

  return {
    selectedId: isWide ? selectedId : null,
    open: id => (isWide ? setSelectedId(id) : navigation.navigate(routeName, { [idParam]: id })),
  };
}
