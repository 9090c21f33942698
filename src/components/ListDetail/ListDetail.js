import { View } from 'react-native';

import { ListPaneContext, makeStyles, sizes, useLayout } from '../../theme';
import { EmptyState } from '../States/EmptyState';
import { DetailPaneContext } from './DetailPaneContext';

/**
 * Shows the Screen `list` beside the Screen `detail` in a wide window, and only `list` in a
 * narrower one. `placeholder` is the text that replaces a missing `detail`.
 */
export function ListDetail({ list, detail, placeholder, placeholderIcon = 'gesture-tap' }) {
  const styles = useStyles();
  const { isWide } = useLayout();

  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.listPane : styles.fill}>
        <ListPaneContext.Provider value={isWide}>{list}</ListPaneContext.Provider>
      </View>
      {isWide ? (
        <View style={styles.fill}>
          <DetailPaneContext.Provider value={true}>
            {detail || <EmptyState icon={placeholderIcon} message={placeholder} />}
          </DetailPaneContext.Provider>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  listPane: { width: sizes.paneWidth, borderRightWidth: 1, borderRightColor: colors.divider },
  fill: { flex: 1 },
}));
