import { Question } from '../components/Question.js';
import { showToast } from '../components/ToastHost.js';
import { exportedFile } from '../documents/exportedFile.js';
import { useAttempt, useExplain } from './useAttempt.js';
import { useLongWork } from './useLongWork.js';
import { usePrompt } from './usePrompt.js';
import { useServices } from './useServices.js';
import { useWording } from './useWording.js';

/** Share, Save and Print, each with progress, Cancel and Retry. Every `make…` function receives `report` of `useLongWork`. */
export function useDelivery() {
  const { t } = useWording();
  const { outbox, printer } = useServices();
  const attempt = useAttempt();
  const explain = useExplain();
  const longWork = useLongWork();
  const prompt = usePrompt();

  const prepare = (work) => longWork(t('delivery.preparing'), work, { canCancel: true });

  const withRetry = (work) =>
    attempt(async () => {
      for (let tries = true; tries;) {
        try {
          return await work();
        } catch (error) {
          tries = await prompt(Question, {
            icon: 'alert-circle-outline',
            tone: 'amber',
            title: t('delivery.failedTitle'),
            message: explain(error, 'delivery.failed'),
            confirmLabel: t('common.retry'),
          });
        }
      }
      return undefined;
    });

  async function saveFiles(makers, messageKey) {
    const saveInFolder = await outbox.chooseFolder();
    if (!saveInFolder) return false;
    const name = await prepare(async (report) => {
      let file;
      for (const [index, makeFile] of makers.entries()) {
        file = await makeFile(report);
        await report((index + 1) / makers.length);
        await saveInFolder(file);
      }
      return file.name;
    });
    if (name) showToast(t(messageKey, { name, count: makers.length }));
    return Boolean(name);
  }

  return {
    pdfOf: (title, makeHtml) => async (report) =>
      exportedFile(title, 'pdf', await printer.toPdf(await makeHtml(report))),

    save: (...makers) => withRetry(() => saveFiles(makers, 'delivery.saved')),

    share: (makeFile, onSent) =>
      withRetry(async () => {
        const file = await prepare(makeFile);
        if (file && ((await outbox.share(file)) || (await saveFiles([() => file], 'delivery.savedInstead'))))
          onSent?.();
      }),

    shareText: (text) => withRetry(() => outbox.shareText(text)),

    print: (makeHtml) =>
      withRetry(async () => {
        const html = await prepare(makeHtml);
        if (html) await printer.print(html);
      }),
  };
}
