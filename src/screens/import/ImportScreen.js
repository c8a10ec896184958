import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { showToast } from '../../components/ToastHost.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useBackStep } from '../../hooks/useBackStep.js';
import { useSlowCall } from '../../hooks/useSlowCall.js';
import { useWording } from '../../hooks/useWording.js';
import { ColumnsStep } from './ColumnsStep.js';
import { PreviewStep } from './PreviewStep.js';
import { useImport } from './useImport.js';

/** Into the list `listId`, or into a new list named after the file. */
export function ImportScreen({ navigation, route }) {
  const { listId } = route.params;
  const { t } = useWording();
  const attempt = useAttempt();
  const { call, failure } = useSlowCall();
  const importing = useImport(listId);
  const { file, plan, outcome } = importing;
  useBackStep(file && importing.stepBack);

  async function undo() {
    await importing.undo();
    showToast(t('common.undone'));
  }

  function renderStep() {
    if (outcome) {
      return (
        <EmptyState
          icon="checkmark"
          tone="green"
          title={t('importing.doneTitle')}
          message={t('importing.done', { added: plan.added.length, changed: plan.changed.length })}
        >
          <Button
            label={t('importing.openList')}
            onPress={() => (listId ? navigation.goBack() : navigation.replace('PriceList', { listId: outcome.listId }))}
          />
          <Button kind="quiet" label={t('importing.undo')} onPress={() => attempt(undo)} />
        </EmptyState>
      );
    }
    if (plan) return <PreviewStep plan={plan} onImport={() => attempt(importing.apply)} />;
    if (file)
      return (
        <ColumnsStep
          importing={importing}
          isNewList={!listId}
          onNext={() => attempt(importing.preview, 'importing.unreadable')}
        />
      );
    return (
      <EmptyState icon="document-attach-outline" title={t('importing.fromFile')} message={t('importing.explanation')}>
        {failure && <Notice tone="red" icon="alert-circle-outline" text={failure} />}
        <Button
          icon="folder-open-outline"
          label={t('importing.chooseFile')}
          onPress={() => call(importing.pickFile, 'importing.unreadable')}
        />
      </EmptyState>
    );
  }

  return (
    <Screen title={t('importing.action')} subtitle={file?.name}>
      {renderStep()}
    </Screen>
  );
}
