import { t } from 'i18next';
import { View } from 'react-native';

import { api, type AvoidTermResolution } from '@/api/generated/api';
import { Icon, IconButton, Text, Touchable, type IconName } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';

import { makeLookupKey } from './normalizeName';
import { quoteTerm, unquoteTerm } from './termList';

const { useGetAvoidTermResolutionsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getAvoidTermResolutions: build.query<AvoidTermResolution[], readonly string[]>({
      query: (terms) => ({ url: '/avoid-terms/resolve', method: 'POST', body: { terms } }),
    }),
  }),
});

const BREAKABLE_SLASH = '/\u200b';

const STATUS_ICONS = {
  known: { name: 'checkmark-circle', color: 'success' },
  as_typed: { name: 'text', color: 'textSecondary' },
  misspelled: { name: 'help-circle', color: 'warning' },
  unknown: { name: 'help-circle', color: 'warning' },
  pending: { name: 'ellipse-outline', color: 'textMuted' },
} satisfies Record<string, { name: IconName; color: ColorToken }>;

function describeResolution({ term, status, meaning, examples, hasMore }: AvoidTermResolution) {
  if (status === 'unknown' && meaning) return t('products.avoidTerm.partlyKnown', { meaning });
  if (status !== 'known') return t(`products.avoidTerm.${status}`);
  const names = examples.join(', ') || meaning;
  if (makeLookupKey(names) === makeLookupKey(term)) return t('products.avoidTerm.catchesItself');
  return t(`products.avoidTerm.${hasMore ? 'catchesMore' : 'catches'}`, { names });
}

function TermAction({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} className="max-w-full py-1">
      <View className="min-h-9 justify-center rounded-card bg-surface px-3.5 py-1">
        <Text variant="captionStrong" color="warning">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface TermChipProps {
  term: string;
  resolution: AvoidTermResolution | undefined;
  pendingCaption: string;
  onReplace: (replacement: string) => void;
  onRemove: () => void;
}

function TermChip({ term, resolution, pendingCaption, onReplace, onRemove }: TermChipProps) {
  const status = resolution?.status ?? 'pending';
  const name = unquoteTerm(term);
  return (
    <View testID="avoid-term" className="flex-row rounded-card bg-surfaceMuted pl-3.5">
      <View className="pr-2.5 pt-3">
        <Icon {...STATUS_ICONS[status]} size={18} />
      </View>
      <View className="min-w-0 flex-1 py-2.5">
        <Text variant="bodyStrong">{name.replaceAll('/', BREAKABLE_SLASH)}</Text>
        <Text variant="caption" color="textSecondary">
          {resolution ? describeResolution(resolution) : pendingCaption}
        </Text>
        {resolution && (status === 'misspelled' || status === 'unknown') && (
          <View className="-mr-8 mt-1 flex-row flex-wrap gap-x-2">
            {status === 'misspelled' && (
              <TermAction
                label={t('products.avoidTerm.didYouMean', { meaning: resolution.meaning })}
                onPress={() => onReplace(resolution.meaning)}
              />
            )}
            <TermAction
              label={t('products.avoidTerm.matchAsTyped')}
              onPress={() => onReplace(quoteTerm(term))}
            />
          </View>
        )}
      </View>
      <IconButton
        icon="close"
        variant="muted"
        accessibilityLabel={t('common.remove', { name })}
        onPress={onRemove}
      />
    </View>
  );
}

interface AvoidTermListProps {
  terms: readonly string[];
  /** The caption of a term that the app understands itself, and so does not send. */
  getLocalCaption?: (term: string) => string | undefined;
  onReplace: (term: string, replacement: string) => void;
  onRemove: (term: string) => void;
}

/** A chip for each term, which says what it catches or offers to fix it. */
export function AvoidTermList({ terms, getLocalCaption, onReplace, onRemove }: AvoidTermListProps) {
  const sentTerms = terms.filter((term) => getLocalCaption?.(term) === undefined);
  const { data, isError } = useGetAvoidTermResolutionsQuery(sentTerms, {
    skip: sentTerms.length === 0,
  });
  const pendingCaption = t(`products.avoidTerm.${isError ? 'notChecked' : 'checking'}`);
  return (
    <View className="gap-2">
      {terms.map((term) => (
        <TermChip
          key={term}
          term={term}
          resolution={data?.find((resolution) => resolution.term === term)}
          pendingCaption={getLocalCaption?.(term) ?? pendingCaption}
          onReplace={(replacement) => onReplace(term, replacement)}
          onRemove={() => onRemove(term)}
        />
      ))}
    </View>
  );
}
