import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSection } from '../../components/form/FormSection';
import { TextField } from '../../components/form/TextField';
import { ListRow } from '../../components/ListRow';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { RowGroup } from '../../components/SurfaceCard';
import { formatExactCurrency } from '../../domain/currency';
import { createOutcomeFormSchema, hasFinalTerms, toOutcomeFormValues } from '../../domain/forms/outcomeForm';
import { formatItemLabel } from '../../domain/inspection';
import { type Citation, CLASSIFICATIONS, OUTCOMES } from '../../domain/model';
import { joinDetails } from '../../domain/text';
import { goBack } from '../../hooks/navigation';
import { useAppState, useCitation } from '../../hooks/useAppState';
import { useEditor } from '../../hooks/useEditor';

function OutcomeEditor({ citation }: { citation: Citation }): ReactElement {
  const { citations: actions } = useAppState();
  const { t } = useTranslation();
  const route = `/citation/${citation.id}/outcome`;
  const schema = useMemo(() => createOutcomeFormSchema(t), [t]);
  const editor = useEditor({
    schema,
    initialValues: toOutcomeFormValues(citation),
    draft: { route, kind: 'outcome', citationId: citation.id },
  });
  const { control } = editor.form;
  const outcome = useWatch({ control, name: 'outcome' });

  function saveOutcome(): void {
    editor.submit((values) => ({
      write: () => actions.saveOutcome(citation.id, values, route),
      exit: goBack,
    }));
  }

  return (
    <FormScreen title={t('inspection.outcome.title')} editor={editor} onSave={saveOutcome}>
      <Section title={t('inspection.outcome.proposedSection')}>
        <RowGroup>
          <ListRow
            title={formatItemLabel(citation, t)}
            subtitle={joinDetails([
              t(`classification.${citation.classification}`),
              formatExactCurrency(citation.proposedPenaltyCents),
            ])}
          />
        </RowGroup>
      </Section>
      <FormSection title={t('inspection.outcome.finalSection')}>
        <ChoiceField
          control={control}
          name="outcome"
          label={t('inspection.outcome.result')}
          choices={OUTCOMES.map((value) => ({ value, label: t(`outcome.${value}`) }))}
        />
        {hasFinalTerms(outcome) && (
          <>
            <TextField
              control={control}
              name="finalPenalty"
              label={t('inspection.outcome.finalPenalty')}
              keyboardType="decimal-pad"
            />
            <ChoiceField
              control={control}
              name="finalClassification"
              label={t('inspection.outcome.finalClassification')}
              choices={CLASSIFICATIONS.map((value) => ({ value, label: t(`classification.${value}`) }))}
            />
          </>
        )}
        <Notice>
          {t(outcome === 'withdrawn' ? 'inspection.outcome.withdrawnHint' : 'inspection.outcome.keptHint')}
        </Notice>
      </FormSection>
    </FormScreen>
  );
}

export function OutcomeEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const citation = useCitation(id);
  return citation ? <OutcomeEditor key={id} citation={citation} /> : <NotFoundScreen subject="record" />;
}
