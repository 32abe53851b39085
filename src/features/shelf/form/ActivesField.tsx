import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, FieldGroup, RemovableChip, Text, TextField } from '@/components/ui';
import { suggestActiveIngredients } from '@/features/ingredients/activeIngredients';

import { convertDraftToItem, type DraftFieldProps } from './draft';

export function ActivesField({ draft, onChange, error }: DraftFieldProps & { error?: string }) {
  const { t } = useTranslation();
  const { activeIngredients, activeText } = draft;

  function addActives(text: string) {
    const item = convertDraftToItem({ ...draft, activeText: text });
    onChange({ activeIngredients: item.activeIngredients, activeText: '' });
  }

  function removeActive(active: string) {
    onChange({ activeIngredients: activeIngredients.filter((other) => other !== active) });
  }

  return (
    <FieldGroup label={t('shelf.form.actives')}>
      <Text variant="caption" color="textSecondary">
        {t('shelf.form.activesHint')}
      </Text>
      {/* The chips precede the input, so that the keyboard does not cover the suggestions. */}
      <ChipGroup>
        {activeIngredients.map((active) => (
          <RemovableChip key={active} label={active} onRemove={() => removeActive(active)} />
        ))}
        {suggestActiveIngredients(activeText, activeIngredients).map((active) => (
          <Chip
            key={active}
            role="button"
            icon="add"
            label={active}
            onPress={() => addActives(active)}
          />
        ))}
      </ChipGroup>
      <TextField
        isLabelHidden
        icon="search-outline"
        label={t('shelf.form.activeInput')}
        placeholder={t('shelf.form.activePlaceholder')}
        autoCorrect={false}
        returnKeyType="done"
        value={activeText}
        error={error}
        onChangeText={(text) => onChange({ activeText: text })}
        onSubmitEditing={() => addActives(activeText)}
      />
    </FieldGroup>
  );
}
