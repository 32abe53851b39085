import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  DiscardGuard,
  Footnote,
  Screen,
  StackHeader,
  TextField,
} from '@/components/ui';

import { ActivesField } from './ActivesField';
import { convertDraftToItem } from './draft';
import { OpenedField } from './OpenedField';
import { PeriodField } from './PeriodField';
import { PhotoField } from './PhotoField';
import { ReminderField } from './ReminderField';
import { ProductTypeField, ZonesField } from './UsageFields';
import { useItemForm, type ItemFormOptions } from './useItemForm';
import { usePhotoPicker } from './usePhotoPicker';
import { PlacementControl } from '../PlacementControl';
import { ScheduleField } from '../schedule/ScheduleField';

interface ItemFormProps extends ItemFormOptions {
  title: string;
  submitLabel: string;
}

export function ItemForm({ title, submitLabel, ...options }: ItemFormProps) {
  const { t } = useTranslation();
  const form = useItemForm(options);
  const { draft, errors, status, changeDraft } = form;
  const picker = usePhotoPicker((pickedPhotoUri) => changeDraft({ pickedPhotoUri }));
  const fieldProps = { draft, onChange: changeDraft };
  // The field in error can be scrolled out of view, so the footer repeats its message.
  const footerError =
    status === 'failed'
      ? t('errors.shelf_photo_not_saved')
      : (errors?.name ?? errors?.paoText ?? errors?.activeText);

  const footer = (
    <>
      {footerError !== undefined && <Banner tone="danger" message={footerError} />}
      <Button
        label={submitLabel}
        isDisabled={picker.status === 'pending'}
        isLoading={status === 'saving' || status === 'saved'}
        onPress={form.submitDraft}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={title} />} footer={footer}>
      <Card className="gap-4">
        <PhotoField {...fieldProps} picker={picker} />
        <TextField
          label={t('shelf.form.name')}
          placeholder={t('shelf.form.namePlaceholder')}
          autoCorrect={false}
          returnKeyType="done"
          value={draft.name}
          error={errors?.name}
          onChangeText={form.changeName}
        />
        <PlacementControl
          value={draft.placement}
          onChange={(placement) => changeDraft({ placement })}
        />
        {draft.placement !== 'unsorted' && (
          <ScheduleField
            item={convertDraftToItem(draft)}
            onChange={(schedule) => changeDraft({ schedule })}
          />
        )}
      </Card>
      <Card className="gap-4">
        <OpenedField {...fieldProps} />
        <PeriodField {...fieldProps} error={errors?.paoText} />
        <ReminderField {...fieldProps} />
      </Card>
      <Card>
        <ActivesField {...fieldProps} error={errors?.activeText} />
      </Card>
      <Card className="gap-4">
        <ProductTypeField {...fieldProps} />
        <ZonesField {...fieldProps} />
      </Card>
      <Footnote icon="lock-closed-outline" text={t('shelf.privacy')} />
      <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
    </Screen>
  );
}
