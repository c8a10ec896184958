import { invoiceNumber, MAIN_SERIES } from '@rateleaf/core/invoiceNumbers.js';
import { useDispatch } from 'react-redux';
import { Question } from '../../components/Question.js';
import { useLongWork } from '../../hooks/useLongWork.js';
import { useNextNumberPrompt } from '../../hooks/useNextNumberPrompt.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useWording } from '../../hooks/useWording.js';
import { chooseOwnSeries, lookUpNextNumber, takeOverSeries } from '../../store/numberingThunks.js';

const RENUMBER = 'renumber';

/** `await confirmIssue(summary)` settles which number comes next, shows it, and gives whether to issue. */
export function useConfirmIssue() {
  const { t } = useWording();
  const dispatch = useDispatch();
  const editNextNumber = useNextNumberPrompt();
  const longWork = useLongWork();
  const prompt = usePrompt();

  async function chooseSeries() {
    const choice = await prompt(Question, {
      icon: 'phone-portrait-outline',
      title: t('numbering.otherPhoneTitle'),
      message: t('numbering.otherPhone'),
      answers: [
        { value: takeOverSeries, label: t('numbering.replaces') },
        { value: chooseOwnSeries, label: t('numbering.both'), kind: 'tinted' },
      ],
    });
    if (choice) await longWork(t('common.saving'), () => dispatch(choice()));
    return dispatch(lookUpNextNumber());
  }

  return async function confirmIssue(summary) {
    const number = (await dispatch(lookUpNextNumber())) ?? (await chooseSeries());
    if (!number) return false;
    const answers = [{ value: true, label: t('invoice.issueAs', { number }), kind: 'go' }];
    if (number === invoiceNumber(MAIN_SERIES, 1))
      answers.push({ value: RENUMBER, label: t('numbering.startElsewhere'), kind: 'tinted' });
    const answer = await prompt(Question, {
      icon: 'checkmark-circle-outline',
      tone: 'green',
      title: t('invoice.issueTitle'),
      message: `${summary}\n${t('invoice.issueWarning')}`,
      cancelLabel: t('leaving.stay'),
      answers,
    });
    if (answer !== RENUMBER) return Boolean(answer);
    await editNextNumber();
    return confirmIssue(summary);
  };
}
