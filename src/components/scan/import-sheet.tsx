import { useEffect, useEffectEvent, type ComponentType, type ReactNode } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { takeRecoveredPhoto } from '@/store/photo-errand';
import { endImport, goToStep, readPhoto, useSheetImport, type ImportStep } from '@/store/sheet-import';

import { PasteBox, PasteButtons } from './paste-step';
import { CancelReading, PhotoAdvice, PhotoButtons, ReadingProgress } from './photo-step';
import { ApplyButton, Preview } from './preview-step';
import type { StepProps } from './step';

const STEPS: Record<ImportStep, { title: string } & Record<'Body' | 'Footer', ComponentType<StepProps>>> = {
  photo: { title: 'Scan a team sheet', Body: PhotoAdvice, Footer: PhotoButtons },
  reading: { title: 'Scan a team sheet', Body: ReadingProgress, Footer: CancelReading },
  paste: { title: 'Paste a list', Body: PasteBox, Footer: PasteButtons },
  preview: { title: 'Check the names', Body: Preview, Footer: ApplyButton },
};

/** From a photo or a list to ticked names, in one sheet whose content changes. */
export function ImportSheet(props: StepProps): ReactNode {
  const step = useSheetImport((state) => state.step);
  const resume = useEffectEvent(() => {
    const photo = takeRecoveredPhoto();
    if (photo) void readPhoto(photo, props.target);
  });
  useEffect(() => {
    resume();
    return endImport;
  }, []);
  if (!step) return null;
  const { title, Body, Footer } = STEPS[step];
  return (
    <Sheet
      title={title}
      tall={step === 'preview'}
      footer={<Footer {...props} />}
      onClose={() => goToStep(undefined)}
    >
      <Body {...props} />
    </Sheet>
  );
}
