import type { UseFormReturn } from 'react-hook-form';

import type { CitationFormValues } from '../../../domain/forms/citationForm';

export interface CitationFormProps {
  form: UseFormReturn<CitationFormValues, unknown, CitationFormValues>;
}
