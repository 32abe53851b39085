import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCorrectProductIngredientsMutation,
  type IncompleteCause,
  type ProductReport,
} from '@/api/generated/api';
import {
  Banner,
  Chip,
  ChipGroup,
  FieldGroup,
  navigateBack,
  RowGroup,
  Text,
  ToggleRow,
} from '@/components/ui';

import { IngredientListField } from '../input/fields';
import { ReportForm } from '../input/ReportForm';
import { validateIngredientList } from '../input/validation';
import { LoadedReport } from '../LoadedReport';
import { listUncertainNames } from '../report/findings';

/** Confirming that the list is whole does not answer these. */
const WORD_CAUSES: IncompleteCause[] = [
  'uncertain_names',
  'unknown_language',
  'unchecked_terms',
  'related_ingredients',
];

interface NameConfirmationsProps {
  names: string[];
  confirmedNames: string[];
  onChange: (confirmedNames: string[]) => void;
}

function NameConfirmations({ names, confirmedNames, onChange }: NameConfirmationsProps) {
  const { t } = useTranslation();
  if (names.length === 0) return null;

  function toggleName(name: string) {
    const otherNames = confirmedNames.filter((other) => other !== name);
    onChange(confirmedNames.includes(name) ? otherNames : [...otherNames, name]);
  }

  return (
    <FieldGroup label={t('products.correctionForm.uncertain')}>
      <Text variant="caption" color="textSecondary">
        {t('products.correctionForm.uncertainHint')}
      </Text>
      <ChipGroup>
        {names.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            icon="ellipse-outline"
            label={name}
            isSelected={confirmedNames.includes(name)}
            onPress={() => toggleName(name)}
          />
        ))}
      </ChipGroup>
    </FieldGroup>
  );
}

function CorrectionForm({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  const [ingredientsText, setIngredientsText] = useState(report.ingredientsText);
  const [confirmedNames, setConfirmedNames] = useState<string[]>([]);
  const [isComplete, setIsComplete] = useState(false);
  const [correctIngredients] = useCorrectProductIngredientsMutation();
  const ingredientCorrection = { ingredientsText, confirmedNames, isComplete };
  const canEdit = report.remainingCorrections > 0;
  const isEdited = ingredientsText !== report.ingredientsText;
  return (
    <ReportForm
      title={t(`products.correctionForm.${canEdit ? 'title' : 'confirmTitle'}`)}
      heading={t('products.correctionForm.heading')}
      message={
        canEdit
          ? t('products.correctionForm.message', { count: report.remainingCorrections })
          : t('products.correctionsUsed')
      }
      submitLabel={t('products.correctionForm.submit')}
      hasUnsavedInput={isEdited || isComplete || confirmedNames.length > 0}
      validationError={validateIngredientList(ingredientsText)}
      onSubmit={() => correctIngredients({ reportId: report.id, ingredientCorrection }).unwrap()}
      onSubmitted={navigateBack}
    >
      {({ fieldError }) => (
        <>
          {canEdit ? (
            <IngredientListField
              value={ingredientsText}
              error={fieldError}
              onChange={setIngredientsText}
            />
          ) : (
            <Banner icon="list-outline" message={ingredientsText} />
          )}
          <NameConfirmations
            names={listUncertainNames(report).filter((name) => ingredientsText.includes(name))}
            confirmedNames={confirmedNames}
            onChange={setConfirmedNames}
          />
          {report.unreadTexts.length > 0 && (
            <Banner
              tone="warning"
              icon="document-text-outline"
              title={t('products.report.causes.unread_text.title')}
              message={report.unreadTexts.join('\n')}
            />
          )}
          {report.incompleteCauses.some((cause) => !WORD_CAUSES.includes(cause)) && (
            <RowGroup>
              <ToggleRow
                label={t('products.correctionForm.isComplete')}
                description={t('products.correctionForm.isCompleteHint')}
                value={isComplete}
                onChange={setIsComplete}
              />
            </RowGroup>
          )}
        </>
      )}
    </ReportForm>
  );
}

export function CorrectionScreen() {
  return <LoadedReport>{(report) => <CorrectionForm report={report} />}</LoadedReport>;
}
