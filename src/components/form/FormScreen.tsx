import History from 'lucide-react-native/icons/history';
import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Editor } from '../../hooks/useEditor';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { Deferred } from '../Deferred';
import { Notice } from '../Notice';
import { PlaceholderCards } from '../PlaceholderCards';
import { Screen, useContentPadding } from '../Screen';
import { StackTitleBar } from '../TitleBar';
import { FieldScrollerContext } from './FieldFrame';

interface FormScreenProps<Values extends FieldValues> {
  title: string;
  editor: Editor<Values>;
  onSave: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

function SaveButton<Values extends FieldValues>({
  editor,
  onSave,
}: Pick<FormScreenProps<Values>, 'editor' | 'onSave'>): ReactElement {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control: editor.form.control });
  return <Button isCompact label={t('common.save')} isDisabled={isSubmitting} onPress={onSave} />;
}

/** The frame of an editor: Close and Save in the title bar, and the fields in a scroll view above the keyboard. */
export function FormScreen<Values extends FieldValues>(props: FormScreenProps<Values>): ReactElement {
  const { title, editor, onSave, footer, children } = props;
  const { t } = useTranslation();
  const padding = useContentPadding(footer !== undefined);
  const { setScrollView, setContentView, handleScroll, handleLayout } = editor.scroller;
  return (
    <Screen
      titleBar={
        <StackTitleBar title={title} exit="close" actions={<SaveButton editor={editor} onSave={onSave} />} />
      }
      footer={footer}
    >
      <ScrollView
        ref={setScrollView}
        onScroll={handleScroll}
        onLayout={handleLayout}
        scrollEventThrottle={32}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={setContentView} collapsable={false} style={[padding, styles.content]}>
          {editor.isDraftRestored && (
            <Notice icon={History} action={{ label: t('common.draft.startOver'), onPress: editor.startOver }}>
              {t('common.draft.restored')}
            </Notice>
          )}
          <FieldScrollerContext value={editor.scroller}>
            <Deferred fallback={<PlaceholderCards cardCount={2} />}>{children}</Deferred>
          </FieldScrollerContext>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
