import type { ReactElement, RefCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { type HostInstance, Text, TextInput, View } from 'react-native'
import { layout, radii, spacing, typography } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import type { WordDraft } from './activity'
import type { EditorController } from './editorController'

interface WordFieldProps {
  draft: WordDraft
  editor: EditorController
  markRef: RefCallback<HostInstance>
}

/** The inline field that stands in a word's place. */
export function WordField({
  draft,
  editor,
  markRef,
}: WordFieldProps): ReactElement {
  const { t } = useTranslation('editing')
  const styles = useStyles()
  return (
    <View ref={markRef} collapsable={false} style={styles.field}>
      {/* An invisible copy of the text gives the field its width. */}
      <Text aria-hidden numberOfLines={1} style={[styles.text, styles.sizer]}>
        {draft.text}
      </Text>
      <TextInput
        aria-label={draft.wordId ? t('word.field') : t('word.newField')}
        value={draft.text}
        autoFocus
        selectTextOnFocus
        autoCapitalize="none"
        returnKeyType="done"
        disableFullscreenUI
        onChangeText={(text) => editor.updateDraft({ text })}
        onSubmitEditing={() => editor.startActivity(null)}
        style={[styles.text, styles.input]}
      />
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  field: {
    minWidth: 88,
    maxWidth: '100%',
    minHeight: layout.minTouchTarget,
    marginHorizontal: 2,
  },
  text: {
    fontFamily: typography.lyric.fontFamily,
    fontSize: typography.lyric.fontSize,
    color: colors.text,
  },
  sizer: {
    opacity: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
}))
