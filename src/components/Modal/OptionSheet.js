import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { matchesSearch } from '../../utils/text';
import { Icon } from '../Icon/Icon';
import { Divider } from '../Layout/Layout';
import { ListItem } from '../ListItem/ListItem';
import { SearchBar } from '../SearchBar/SearchBar';
import { Text } from '../Text/Text';
import { Sheet } from './Sheet';

function OptionItem({ option, isMenuItem, isSelected, onPress }) {
  return (
    <ListItem
      role={isMenuItem ? 'button' : 'radio'}
      aria-checked={isMenuItem ? undefined : isSelected}
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      iconTone={isSelected || isMenuItem ? 'primary' : 'neutral'}
      leading={option.leading}
      isDestructive={option.isDestructive}
      disabled={option.disabled}
      trailing={isSelected ? <Icon name="check" size={22} color="accent" /> : null}
      onPress={onPress}
    />
  );
}

function OptionDivider() {
  return <Divider style={styles.divider} />;
}

/**
 * A list of `{value, label, description?, icon?, isDestructive?}`; without `value` it is an action
 * menu. `onSelect` is called after the sheet has closed, because iOS cannot present a modal or a
 * system picker while another is being dismissed.
 */
export function OptionSheet({
  options,
  value,
  onSelect,
  isSearchable,
  header,
  onModalHide,
  ...sheetProps
}) {
  const { t } = useTranslation('components');
  const [query, setQuery] = useState('');
  const pressedOptionRef = useRef(null);
  const matchingOptions = query
    ? options.filter(option => matchesSearch(`${option.label} ${option.description ?? ''}`, query))
    : options;

  const pressOption = option => {
    pressedOptionRef.current = option;
    sheetProps.onClose();
  };

  const finishClosing = () => {
    const pressedOption = pressedOptionRef.current;
    pressedOptionRef.current = null;
    setQuery('');
    if (pressedOption) {
      onSelect(pressedOption.value);
    }
    onModalHide?.();
  };

  return (
    <Sheet {...sheetProps} isScrollable={false} isTall={isSearchable} onModalHide={finishClosing}>
      {isSearchable || header ? (
        <View style={styles.header}>
          {isSearchable ? <SearchBar value={query} onChangeText={setQuery} /> : null}
          {header}
        </View>
      ) : null}
      <FlatList
        data={matchingOptions}
        keyExtractor={option => String(option.value)}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={OptionDivider}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.empty}>
            {t('search.noResults')}
          </Text>
        }
        renderItem={({ item }) => (
          <OptionItem
            option={item}
            isMenuItem={value === undefined}
            isSelected={value !== undefined && item.value === value}
            onPress={() => pressOption(item)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
  list: { paddingBottom: spacing.sm },
  divider: { marginHorizontal: spacing.lg },
  empty: { padding: spacing.xxl },
});
