import { useAskToDiscard } from '../hooks/useLeaveGuard.js';
import { useStableCallback } from '../hooks/useStableCallback.js';
import { Button } from './Button.js';
import { Sheet } from './Sheet.js';

/** A sheet around a `useForm`, which asks before it drops what was typed. */
export function FormSheet({ form, title, saveLabel, onSave, onClose, children }) {
  const askToDiscard = useAskToDiscard();
  const close = useStableCallback(async () => {
    if (!form.isDirty || (await askToDiscard())) onClose();
  });
  return (
    <Sheet title={title} onClose={close} footer={<Button label={saveLabel} onPress={onSave} />}>
      {children}
    </Sheet>
  );
}
