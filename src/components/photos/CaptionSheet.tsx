import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { z } from 'zod';

import { createLineSchema } from '../../domain/forms/fieldRules';
import { MAX_LENGTHS } from '../../domain/model';
import { useFeedback } from '../../hooks/useFeedback';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { TextField } from '../form/TextField';

interface CaptionSheetProps {
  initialCaption: string;
  /** Resolves to whether the caption was saved. The sheet stays open when it was not. */
  onSave: (caption: string) => Promise<boolean>;
  onClose: () => void;
}

export function CaptionSheet({ initialCaption, onSave, onClose }: CaptionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const form = useForm({
    resolver: zodResolver(z.object({ caption: createLineSchema({ maxLength: MAX_LENGTHS.caption }, t) })),
    defaultValues: { caption: initialCaption },
  });

  const saveCaption = form.handleSubmit(async ({ caption }) => {
    if (await onSave(caption)) onClose();
  });

  async function confirmClose(): Promise<void> {
    const canClose =
      form.getValues('caption') === initialCaption ||
      (await askConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <BottomSheet title={t('photos.caption.title')} onClose={() => void confirmClose()}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <TextField
          control={form.control}
          name="caption"
          label={t('photos.caption.label')}
          placeholder={t('photos.caption.placeholder')}
          maxLength={MAX_LENGTHS.caption}
          multiline
          autoFocus
        />
      </ScrollView>
      <Button label={t('photos.caption.save')} onPress={() => void saveCaption()} />
    </BottomSheet>
  );
}
