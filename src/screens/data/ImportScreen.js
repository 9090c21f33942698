import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, ProgressBar, Row, Screen, Text } from '../../components';
import { useStores } from '../../context/StoresContext';
import { ConnectionBanner } from '../queue/ConnectionBanner';
import { ImportColumns } from './ImportColumns';
import { getImportErrorMessage } from './importErrors';
import { ImportIntro } from './ImportIntro';
import { ImportReport } from './ImportReport';
import { useImport } from './useImport';

const PREVIOUS_STEPS = { columns: 'file', preview: 'columns' };

function ImportProgress({ progress, isSaving }) {
  const { t } = useTranslation('data');
  const serverLabel = isSaving ? t('import.saving') : t('import.reading');

  return (
    <Column gap={6}>
      <Text variant="bodySmall" color="textSecondary" aria-live="polite">
        {progress < 1
          ? t('import.uploading', { percent: Math.round(progress * 100) })
          : serverLabel}
      </Text>
      <ProgressBar progress={progress} />
    </Column>
  );
}

function StepActions({ flow, onDone }) {
  const { t } = useTranslation('data');
  const { step, report, isBusy } = flow;

  if (step === 'file') {
    return (
      <Button
        label={t('import.chooseFile')}
        icon="file-upload-outline"
        isLoading={isBusy}
        onPress={flow.pickFile}
      />
    );
  }
  if (step === 'columns') {
    return (
      <Button
        label={t('import.showPreview')}
        disabled={isBusy || !report.layout.is_complete}
        onPress={() => flow.showStep('preview')}
      />
    );
  }
  if (step === 'result') {
    return (
      <Row>
        <Button
          flex
          variant="outlined"
          label={t('import.another')}
          onPress={() => flow.showStep('file')}
        />
        <Button flex label={t('common:done')} onPress={onDone} />
      </Row>
    );
  }
  const count = report.product_count ?? report.customer_count;
  const label =
    'product_count' in report
      ? t('import.confirmProducts', { count })
      : t('import.confirmCustomers', { count });
  return <Button label={label} disabled={count === 0} isLoading={isBusy} onPress={flow.confirm} />;
}

export const ImportScreen = observer(function ImportScreen({ navigation, route }) {
  const { t } = useTranslation('data');
  const { storeId, store } = useStores().session;
  const [kind, setKind] = useState(route.params?.kind ?? 'products');
  const flow = useImport({ kind, storeId });
  const { step, file, report, error, isBusy } = flow;

  function showPreviousStep() {
    if (PREVIOUS_STEPS[step] && !isBusy) {
      flow.showStep(PREVIOUS_STEPS[step]);
    } else {
      navigation.goBack();
    }
  }

  const footer = (
    <>
      {error ? <Banner tone="error" message={getImportErrorMessage(error, t)} /> : null}
      {isBusy ? <ImportProgress progress={flow.progress} isSaving={step === 'preview'} /> : null}
      <StepActions flow={flow} onDone={() => navigation.goBack()} />
    </>
  );

  return (
    <Screen
      title={t(`import.title.${step}`)}
      subtitle={step === 'file' ? store.name : file.name}
      onBack={showPreviousStep}
      isScrollable={step === 'file'}
      toolbar={<ConnectionBanner />}
      footer={footer}
    >
      {step === 'file' ? (
        <ImportIntro
          kind={kind}
          storeName={store.name}
          onKindChange={nextKind => !isBusy && setKind(nextKind)}
        />
      ) : null}
      {step === 'columns' ? (
        <ImportColumns
          kind={kind}
          layout={report.layout}
          disabled={isBusy}
          onFieldChange={flow.changeField}
        />
      ) : null}
      {step === 'preview' || step === 'result' ? (
        <ImportReport
          kind={kind}
          report={report}
          storeName={store.name}
          isSaved={step === 'result'}
        />
      ) : null}
    </Screen>
  );
});
