import { useTranslation } from 'react-i18next';

import { Banner, Button, Row } from '../../../components';
import { getErrorMessage } from '../../../utils/errors';

/** The footer of a product form. `editor` is the result of `useProductForm`. */
export function SaveActions({ editor }) {
  const { t } = useTranslation('products');

  if (editor.photoError) {
    return (
      <>
        <Banner
          tone="warning"
          title={t('photos.uploadFailed')}
          message={getErrorMessage(editor.photoError)}
        />
        <Row>
          <Button flex variant="outlined" label={t('photos.skip')} onPress={editor.skipPhotos} />
          <Button flex label={t('common:retry')} onPress={editor.retryPhotos} />
        </Row>
      </>
    );
  }
  return (
    <>
      {editor.errorMessage ? <Banner tone="error" message={editor.errorMessage} /> : null}
      <Button
        label={t(editor.isRequestFrozen ? 'common:retry' : 'form.save')}
        isLoading={editor.isSaving}
        onPress={editor.submit}
      />
    </>
  );
}
