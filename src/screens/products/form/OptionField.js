import { without } from 'lodash';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Chip,
  ChipRow,
  ColorSwatch,
  Column,
  FieldFrame,
  FormTextField,
  IconButton,
} from '../../../components';
import { radii, spacing } from '../../../theme';
import { OptionEditRow } from './OptionEditRow';
import { addOptions, areNamesValid, hasOption, MAX_OPTION_NAME_LENGTH } from './options';
import { SizeTile } from './SizeTile';

const renderSwatch = colorName => <ColorSwatch name={colorName} size={16} />;

/**
 * Edits the form's `name`, 'colors' or 'sizes'. A suggestion is `{label, names}`. Everything is
 * inline, so that it also works in a sheet.
 */
export function OptionField({ editor, name, suggestions, validate }) {
  const { t } = useTranslation('products');
  const { control } = editor.form;
  const validateNames = value => areNamesValid(value) || t('form.errors.optionNames');
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: { validateNames, ...validate } },
  });
  const { value: options, onChange } = field;
  const [isAdding, setIsAdding] = useState(options.length === 0);
  const [selectedId, setSelectedId] = useState(null);
  const selectedIndex = options.findIndex(option => option.id === selectedId);
  const isColors = name === 'colors';

  const addSuggestion = ({ names }) => {
    onChange(addOptions(options, names, editor.initialValues[name]));
    // A preset is a whole list, while colours are picked one by one.
    setIsAdding(isColors);
  };
  const selectOption = option => {
    editor.addTypedOptions(name);
    setSelectedId(option.id === selectedId ? null : option.id);
    setIsAdding(false);
  };
  const startAdding = () => {
    setSelectedId(null);
    setIsAdding(true);
  };
  const addButtonProps = { icon: 'plus', label: t(`options.${name}.add`) };
  const isInputShown = isAdding || options.length === 0;

  const renderOption = option => {
    const optionProps = {
      label: option.name,
      isSelected: option.id === selectedId,
      onPress: () => selectOption(option),
    };
    return isColors ? (
      <Chip
        key={option.id}
        {...optionProps}
        leading={renderSwatch(option.name)}
        onRemove={() => onChange(without(options, option))}
      />
    ) : (
      <SizeTile key={option.id} {...optionProps} />
    );
  };

  return (
    <FieldFrame label={t(`options.${name}.label`)} error={fieldState.error?.message}>
      <Column gap={spacing.sm}>
        {options.length > 0 ? (
          <ChipRow isWrapping>
            {options.map(renderOption)}
            {isInputShown ? null : (
              <IconButton
                {...addButtonProps}
                variant="tonal"
                iconSize={20}
                onPress={startAdding}
                style={isColors && styles.roundButton}
              />
            )}
          </ChipRow>
        ) : null}
        {selectedIndex >= 0 ? (
          <OptionEditRow
            options={options}
            index={selectedIndex}
            onChange={onChange}
            onClose={() => setSelectedId(null)}
          />
        ) : null}
        {isInputShown ? (
          <>
            <FormTextField
              control={control}
              name={`typed.${name}`}
              accessibilityLabel={t(`options.${name}.input`)}
              placeholder={t(`options.${name}.placeholder`)}
              maxLength={MAX_OPTION_NAME_LENGTH}
              autoCapitalize={isColors ? 'words' : 'characters'}
              autoCorrect={false}
              submitBehavior="submit"
              onFocus={startAdding}
              onSubmitEditing={() => editor.addTypedOptions(name)}
              trailing={
                <IconButton
                  {...addButtonProps}
                  color="primaryText"
                  onPress={() => editor.addTypedOptions(name)}
                />
              }
            />
            <ChipRow margin={spacing.lg} style={styles.suggestions}>
              {suggestions
                .filter(({ names }) => !names.every(other => hasOption(options, other)))
                .map(suggestion => (
                  <Chip
                    key={suggestion.label}
                    label={suggestion.label}
                    leading={isColors && renderSwatch(suggestion.label)}
                    onPress={() => addSuggestion(suggestion)}
                  />
                ))}
            </ChipRow>
          </>
        ) : null}
      </Column>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  roundButton: { borderRadius: radii.full },
  // The suggestions scroll to the edges of the card or sheet.
  suggestions: { marginHorizontal: -spacing.lg },
});
