import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui/dialog';
import type { MatchRow } from '@/lib/history/row';
import { fullDate, resultText } from '@/lib/report/occasion';
import { deleteMatch } from '@/store/matches';

interface DeleteMatchDialogProps {
  row: MatchRow;
  /** The screen under the dialog is the match's own, and goes with it. */
  leaving?: boolean;
  onClose: () => void;
}

export function DeleteMatchDialog({ row, leaving, onClose }: DeleteMatchDialogProps): ReactNode {
  return (
    <Dialog
      danger
      title="Delete this match?"
      message={`${resultText(row, row.score)}, ${fullDate(row.createdAt)}. Its log and team sheets go with it, for good.`}
      confirmLabel="Delete"
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        if (leaving) router.dismissTo('/');
        deleteMatch(row.id);
      }}
    />
  );
}
