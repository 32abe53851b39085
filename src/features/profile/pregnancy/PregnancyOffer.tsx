import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '@/components/ui';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

import type { AvoidInputState } from '../useAvoidInput';
import { useSaveProfile } from '../useSaveProfile';
import { mentionsPregnancy, namesPregnancy, PREGNANCY_TERMS } from './pregnancyTerms';
import { usePregnancyChoice } from './usePregnancyChoice';

interface PregnancyOfferProps {
  input: AvoidInputState;
  /** Given if `input` edits another list than the profile's. The choice then saves the profile. */
  profileTerms?: readonly string[];
}

function OfferBanner({ input, profileTerms }: PregnancyOfferProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'account.profile.pregnancy' });
  const dispatch = useAppDispatch();
  const { addAvoidTerms, error } = useSaveProfile();
  const ingredientTerms = input.terms.filter((term) => !namesPregnancy(term));

  const pregnancy = usePregnancyChoice(profileTerms ?? ingredientTerms, async (nextTerms) => {
    if (profileTerms && !(await addAvoidTerms(PREGNANCY_TERMS))) return false;
    if (profileTerms) dispatch(showToast({ message: t('added') }));
    input.setTerms(profileTerms ? ingredientTerms : nextTerms);
    if (namesPregnancy(input.text)) input.changeText('');
    return true;
  });

  if (pregnancy.isChosen && ![input.text, ...input.terms].some(namesPregnancy)) return null;
  return (
    <>
      <Banner
        icon="heart-outline"
        title={t('offer.title')}
        message={`${t('offer.message')} ${t('caution')}`}
        action={{ label: t('offer.confirm'), onPress: () => pregnancy.setIsChosen(true) }}
      />
      <ErrorBanner error={error} />
    </>
  );
}

/** Offers the pregnancy choice while `input` mentions pregnancy or breastfeeding. */
export function PregnancyOffer(props: PregnancyOfferProps) {
  const { text, terms } = props.input;
  return [text, ...terms].some(mentionsPregnancy) ? <OfferBanner {...props} /> : null;
}
