import { partition } from 'lodash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, CardList, Column, ListItem, OptionSheet, StatusBadge } from '../../components';
import { FIELDS_BY_KIND } from './columnMapping';

const isImported = column => column.field !== 'ignored' && !column.is_forbidden;

export function ImportColumns({ kind, layout, disabled, onFieldChange }) {
  const { t } = useTranslation('data');
  // The column outlasts the sheet's visibility, because a choice arrives after the sheet has closed.
  const [editedColumn, setEditedColumn] = useState(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const getTitle = column => column.header || t('columns.untitled', { number: column.index + 1 });
  const [importedColumns, ignoredColumns] = partition(layout.columns, isImported);
  const sections = [
    { key: 'imported', title: t('columns.imported'), data: importedColumns },
    { key: 'ignored', title: t('field.ignored'), data: ignoredColumns },
  ];

  function editColumn(column) {
    setEditedColumn(column);
    setIsSheetVisible(true);
  }

  const header = (
    <Column gap={8}>
      {layout.is_complete ? (
        <Banner message={t('columns.hint', { rowNumber: layout.header_row_number })} />
      ) : (
        <Banner tone="warning" message={t(`columns.incomplete.${kind}`)} />
      )}
      {layout.ignored_sheet_names.length > 0 ? (
        <Banner
          tone="neutral"
          message={t('columns.ignoredSheets', { names: layout.ignored_sheet_names.join(', ') })}
        />
      ) : null}
    </Column>
  );

  const renderColumn = ({ item: column }) => (
    <ListItem
      title={getTitle(column)}
      subtitle={
        column.is_forbidden
          ? t('columns.forbidden')
          : column.samples.join(' · ') || t('columns.empty')
      }
      trailing={
        isImported(column) ? (
          <StatusBadge tone="primary" label={t(`field.${column.field}`)} />
        ) : null
      }
      hasChevron
      disabled={disabled}
      onPress={() => editColumn(column)}
    />
  );

  return (
    <>
      <CardList
        header={header}
        sections={sections.filter(section => section.data.length > 0)}
        keyExtractor={column => String(column.index)}
        renderItem={renderColumn}
        extraData={disabled}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={editedColumn && t('columns.choose', { header: getTitle(editedColumn) })}
        options={FIELDS_BY_KIND[kind].map(value => ({ value, label: t(`field.${value}`) }))}
        value={editedColumn?.field}
        onSelect={field => onFieldChange(editedColumn.index, field)}
      />
    </>
  );
}
