import { freezeInvoice } from '@rateleaf/core/invoiceLifeCycle.js';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { hideToast } from '../../components/ToastHost.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useConfirmDeletion } from '../../hooks/useConfirmDeletion.js';
import { useInvoiceDelivery } from '../../hooks/useInvoiceDelivery.js';
import { useMenu } from '../../hooks/useMenu.js';
import { useServices } from '../../hooks/useServices.js';
import { useWording } from '../../hooks/useWording.js';
import { selectShop } from '../../store/catalogueSlice.js';
import { deleteDraft, issueInvoice } from '../../store/invoiceThunks.js';
import { useConfirmIssue } from './useConfirmIssue.js';
import { useDraftSaving } from './useDraftSaving.js';
import { useState } from 'react';

/** Keeps the draft saved, and gives `issue` and the draft's `showMenu`. */
export function useDraftActions(draft, form) {
  const { t, money, day } = useWording();
  const { haptics, newId } = useServices();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const confirmDeletion = useConfirmDeletion();
  const confirmIssue = useConfirmIssue();
  const openMenu = useMenu();
  const ways = useInvoiceDelivery();
  const shop = useSelector(selectShop);
  const finish = useDraftSaving(draft, form.values);
  const [issuedId] = useState(newId);

  const issue = form.submit(async (content) => {
    if (!(await confirmIssue([content.customer.name, money(form.totals.total), day(content.date)].join(' · ')))) return;
    const invoice = await finish(() => dispatch(issueInvoice({ ...draft, ...content }, issuedId)));
    haptics.success();
    // A removed line can no longer be put back.
    hideToast();
    navigation.replace('IssuedInvoice', { invoiceId: invoice.id, justIssued: invoice });
  });

  async function remove() {
    if (!(await confirmDeletion(t('invoice.deleteTitle'), t('invoice.deleteWarning')))) return;
    await finish(() => dispatch(deleteDraft(draft.id)));
    navigation.pop();
  }

  const showMenu = (beforeSending) =>
    openMenu(t('invoice.statuses.draft'), [
      ...Object.values(ways).map(({ send, ...row }) => ({
        ...row,
        run() {
          beforeSending();
          form.submit((content) => send(freezeInvoice({ ...draft, ...content }, shop)))();
        },
      })),
      { icon: 'trash-outline', label: t('invoice.delete'), destroys: true, run: () => attempt(remove) },
    ]);

  return { issue, showMenu };
}
