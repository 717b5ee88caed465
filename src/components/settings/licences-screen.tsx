import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/shell/screen';
import { Card, Divider } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import licences from '@/constants/licences.json';

export function LicencesScreen(): ReactNode {
  const [open, setOpen] = useState<(typeof licences)[number]>();
  return (
    <Screen title="Licences" back="/settings">
      {licences.map((licence) => (
        <Card key={licence.name} title={licence.name}>
          <LinkRow icon="document-text-outline" label="Read the licence" onPress={() => setOpen(licence)} />
          <Divider />
          {licence.packages.map(({ title, holder }) => (
            <Column key={title} gap={0}>
              <Txt variant="strong">{title}</Txt>
              {holder !== '' && (
                <Txt variant="caption" tone="soft">
                  {holder}
                </Txt>
              )}
            </Column>
          ))}
        </Card>
      ))}
      {open && (
        <Sheet title={open.name} onClose={() => setOpen(undefined)}>
          <Txt selectable variant="prose">
            {open.text}
          </Txt>
        </Sheet>
      )}
    </Screen>
  );
}
