import { useState, type ReactNode } from 'react';

import { HealthSwitch } from '@/components/share/health-switch';
import { Divider } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useOpenedAt } from '@/hooks/use-opened-at';
import type { MatchDoc } from '@/lib/match/types';
import type { TextFile } from '@/lib/report/file-name';
import { eventsCsv, matchReport, playersCsv } from '@/lib/report/match-files';
import { hasHealthData, withoutHealthData } from '@/lib/report/privacy';
import { shareFile } from '@/store/sharing';

export function ExportSheet({ doc, onClose }: { doc: MatchDoc; onClose: () => void }): ReactNode {
  const now = useOpenedAt();
  const [health, setHealth] = useState(false);
  const told = health ? doc : withoutHealthData(doc);
  // The sheet stays up until the share is over: on iOS, closing it would take the share sheet with it.
  const send = (file: TextFile): void => void shareFile(file).then(onClose);
  return (
    <Sheet title="Export" onClose={onClose}>
      <LinkRow
        testID="export-report"
        icon="document-text-outline"
        label="Match report"
        note="Plain text, with both line-ups"
        onPress={() => send(matchReport(told, now))}
      />
      <LinkRow
        testID="export-events"
        icon="list-outline"
        label="Events"
        note="CSV, a row for each event"
        onPress={() => send(eventsCsv(told))}
      />
      <LinkRow
        testID="export-players"
        icon="people-outline"
        label="Player stats"
        note="CSV, a row for each player"
        onPress={() => send(playersCsv(doc, now))}
      />
      {hasHealthData(doc) && (
        <>
          <Divider />
          <HealthSwitch value={health} onChange={setHealth} />
        </>
      )}
    </Sheet>
  );
}
