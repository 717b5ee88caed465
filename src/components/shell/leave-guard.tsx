import { useNavigation, type Href } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Dialog } from '@/components/ui/dialog';
import { goBack } from '@/hooks/navigation';

interface LeaveGuardProps {
  changed: boolean;
  /** Once true, the screen closes without a question. */
  saved: boolean;
  /** Where to go when there is no history. */
  back: Href;
  onDiscard?: () => void;
}

/** Asks before unsaved changes are left behind, by the Back button, Android's back or the iOS swipe. */
export function LeaveGuard({ changed, saved, back, onDiscard }: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(changed && !saved, ({ data }) => {
    Keyboard.dismiss();
    setHeld(data.action);
  });
  useEffect(() => {
    if (saved) goBack(back);
  }, [saved, back]);
  if (!held) return null;
  return (
    <Dialog
      danger
      title="Discard your changes?"
      message="They have not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onCancel={() => setHeld(undefined)}
      onConfirm={() => {
        setHeld(undefined);
        onDiscard?.();
        navigation.dispatch(held);
      }}
    />
  );
}
