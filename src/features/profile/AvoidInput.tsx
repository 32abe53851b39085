import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup, FieldGroup, IconButton, TextField } from '@/components/ui';
import { AvoidTermList } from '@/features/ingredients/AvoidTermList';
import { suggestAvoidTerms } from '@/features/ingredients/avoidTerms';

import { MAX_AVOID_TERMS } from './avoidList';
import { PregnancyOffer } from './pregnancy/PregnancyOffer';
import { namesPregnancy } from './pregnancy/pregnancyTerms';
import type { AvoidInputState } from './useAvoidInput';

const INPUT_STYLE = { maxHeight: 120, paddingTop: 15, paddingBottom: 15 };

interface AvoidInputProps {
  label: string;
  input: AvoidInputState;
  /** Terms that apply in addition to those of `input`, and so are not suggested. */
  inheritedTerms?: readonly string[];
}

export function AvoidInput({ label, input, inheritedTerms }: AvoidInputProps) {
  const { t } = useTranslation();
  const { terms, text, error } = input;
  const hasText = text.trim() !== '';
  const suggestions = error ? [] : suggestAvoidTerms(text, [...(inheritedTerms ?? []), ...terms]);
  const suggestionGroup = suggestions.length > 0 && (
    <FieldGroup label={t(`account.profile.avoid.${hasText ? 'matches' : 'common'}`)}>
      <ChipGroup>
        {suggestions.map((term) => (
          <Chip
            key={term}
            role="button"
            icon="add"
            label={term}
            onPress={() => input.addTerm(term)}
          />
        ))}
      </ChipGroup>
    </FieldGroup>
  );

  return (
    <View className="gap-3">
      {/* A single-line input would drop the line breaks of a pasted list. */}
      <TextField
        multiline
        numberOfLines={1}
        label={label}
        placeholder={t('account.profile.avoid.placeholder')}
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        style={INPUT_STYLE}
        value={text}
        onChangeText={input.changeText}
        onSubmitEditing={input.commitText}
        error={error && t(`account.profile.avoid.errors.${error}`, { maxCount: MAX_AVOID_TERMS })}
        trailing={
          <View className="-mr-3">
            <IconButton
              icon="add-circle"
              accessibilityLabel={t('account.profile.avoid.addTyped')}
              isDisabled={!hasText}
              onPress={input.commitText}
            />
          </View>
        }
      />
      <PregnancyOffer input={input} profileTerms={inheritedTerms} />
      {/* What follows the field stays above the keyboard: completions, then the newest term. */}
      {hasText && suggestionGroup}
      {terms.length > 0 && (
        <AvoidTermList
          terms={[...terms].reverse()}
          getLocalCaption={(term) =>
            namesPregnancy(term) ? t('products.avoidTerm.pregnancy') : undefined
          }
          onReplace={input.replaceTerm}
          onRemove={input.removeTerm}
        />
      )}
      {!hasText && suggestionGroup}
    </View>
  );
}
