import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { clearDraft, draftValues, useDraft } from '@/store/draft';

import type { SetupForm } from './use-setup-form';

/** A draft outlives a visit, so one that is no longer wanted needs a way out. */
export function ClearDraft({ form }: { form: SetupForm }): ReactNode {
  const begun = useDraft(({ changes, sheets }) => !!sheets || Object.keys(changes).length > 0);
  const [asking, setAsking] = useState(false);
  if (!begun) return null;
  return (
    <>
      <Button testID="clear-draft" preset="plain" label="Clear" onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          danger
          title="Clear this form?"
          message="The teams, both team sheets and your choices go back to blank."
          confirmLabel="Clear"
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            clearDraft();
            form.reset(draftValues(), { keepFieldsRef: true });
          }}
        />
      )}
    </>
  );
}
