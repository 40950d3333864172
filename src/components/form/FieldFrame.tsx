import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { FieldScroller } from '../../hooks/useFieldScroller';
import { usePalette } from '../../theme/palette';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';

/** Null for a field outside a `FormScreen`, such as one in a sheet. */
export const FieldScrollerContext = createContext<FieldScroller | null>(null);

/** The props of a field that holds a `Value` in a form of `Values`. */
export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values, unknown, Values>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

interface FieldFrameProps {
  name: string;
  label: string;
  hint?: string;
  isOptional?: boolean;
  error?: string;
  /** Shown at the end of the label row in place of the optional marker. */
  counter?: string;
  children: ReactNode;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  name,
  label,
  hint,
  isOptional,
  error,
  counter,
  children,
}: FieldFrameProps): ReactElement {
  const scroller = useContext(FieldScrollerContext);
  const { foreground: errorColor } = usePalette().tones.danger;
  const { t } = useTranslation();
  const marker = counter ?? (isOptional ? t('common.optional') : undefined);
  useAnnouncement(error);
  return (
    <View
      ref={(view) => scroller?.setFieldView(name, view)}
      onLayout={(event) => scroller?.handleFieldLayout(name, event)}
      collapsable={false}
      style={styles.frame}
    >
      <View style={styles.labelRow}>
        <AppText variant="label">{label}</AppText>
        {marker !== undefined && <AppText variant="caption">{marker}</AppText>}
      </View>
      {children}
      {error === undefined ? (
        hint !== undefined && <AppText variant="secondary">{hint}</AppText>
      ) : (
        <View accessible role="alert" style={styles.errorRow}>
          <CircleAlert size={16} color={errorColor} />
          <AppText variant="secondary" color={errorColor} style={styles.error}>
            {error}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  errorRow: { flexDirection: 'row', gap: 6 },
  error: { flex: 1 },
});
