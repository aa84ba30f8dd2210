import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { isBackAction } from '../../common/navigation';
import { useServices } from '../../common/ServicesContext';

/**
 * Makes every Back (button, swipe or Android key) go one step back, and ask before it discards changes.
 * Returns { onConfirm, onCancel } while it asks, and otherwise null.
 */
export function useStepBack(draft, { isLocked }) {
  const { postcards } = useServices();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);

  function discardAndLeave(action) {
    setPendingAction(null);
    navigation.dispatch(action);
    postcards.discardDraft().catch((error) => console.warn(`Could not discard draft id "${draft.id}"`, error));
  }

  usePreventRemove(true, ({ data: { action } }) => {
    if (!isBackAction(action)) navigation.dispatch(action);
    else if (isLocked) return;
    else if (draft.stepIndex > 0) postcards.updateDraft({ stepIndex: draft.stepIndex - 1 });
    else if (draft.hasChanges) setPendingAction(action);
    else discardAndLeave(action);
  });

  return pendingAction && { onConfirm: () => discardAndLeave(pendingAction), onCancel: () => setPendingAction(null) };
}
