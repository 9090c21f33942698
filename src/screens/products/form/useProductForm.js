import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useStores } from '../../../context/StoresContext';
import { useSaveProduct, useSaveProductPhotos } from '../../../queries/products';
import { getErrorMessage } from '../../../utils/errors';
import { addOptions, parseNames } from './options';
import {
  buildCreateRequest,
  buildNewValues,
  buildSavedValues,
  buildUpdateRequest,
} from './productValues';
import { describeRefusal } from './refusals';
import { suggestCode } from './suggestCode';

/**
 * Holds the form of a new product, or of `product`. Saving has two steps, the product and then its
 * new photos, so a failed upload can be retried or skipped without saving the product again.
 */
export function useProductForm({ product, onSaved }) {
  const { t } = useTranslation('products');
  const { catalog, session } = useStores();
  const buildInitialValues = () =>
    product
      ? buildSavedValues(product)
      : buildNewValues(suggestCode(Object.values(catalog.itemsById)));
  const [initialValues, setInitialValues] = useState(buildInitialValues);
  const form = useForm({ defaultValues: initialValues });
  const productMutation = useSaveProduct(product?.id);
  const photoMutation = useSaveProductPhotos();
  const [errorMessage, setErrorMessage] = useState(null);

  /** Adds the colours or sizes that are typed into the field `name` but not yet confirmed. */
  function addTypedOptions(name) {
    const text = form.getValues(`typed.${name}`);
    if (text) {
      const options = addOptions(form.getValues(name), parseNames(text), initialValues[name]);
      form.setValue(name, options, { shouldDirty: true, shouldValidate: true });
      form.setValue(`typed.${name}`, '', { shouldDirty: true });
    }
  }

  function savePhotos(savedProduct) {
    const photos = form.getValues('photos');
    if (photos.some(photo => photo.file)) {
      photoMutation.mutate({ product: savedProduct, photos }, { onSuccess: onSaved });
    } else {
      onSaved(savedProduct);
    }
  }

  function saveProduct(values) {
    const request = product
      ? buildUpdateRequest(values, initialValues)
      : buildCreateRequest(values, session.storeId);
    const showRefusal = error => {
      const refusal = describeRefusal(t, error, { request, product });
      if (refusal) {
        form.setError(refusal.name, { message: refusal.message }, { shouldFocus: true });
      }
      setErrorMessage(refusal ? t('form.errors.checkFields') : getErrorMessage(error));
    };
    productMutation.mutate(request, { onSuccess: savePhotos, onError: showRefusal });
  }

  const isSaving = productMutation.isPending || photoMutation.isPending;
  return {
    form,
    initialValues,
    addTypedOptions,
    isSaving,
    isRequestFrozen: productMutation.isRequestFrozen,
    isLocked: isSaving || productMutation.isRequestFrozen || productMutation.isSuccess,
    errorMessage,
    photoError: photoMutation.error,
    retryPhotos: () => savePhotos(productMutation.data),
    skipPhotos: () => onSaved(productMutation.data),

    submit() {
      Keyboard.dismiss();
      setErrorMessage(null);
      ['colors', 'sizes'].forEach(addTypedOptions);
      form.clearErrors('barcodes');
      return form.handleSubmit(saveProduct, () => setErrorMessage(t('form.errors.checkFields')))();
    },

    restart() {
      const values = buildInitialValues();
      setInitialValues(values);
      form.reset(values);
      productMutation.reset();
      photoMutation.reset();
      setErrorMessage(null);
    },
  };
}
