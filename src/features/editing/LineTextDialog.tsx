import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Chip } from '@/components/Chip'
import { Dialog } from '@/components/Dialog'
import { TextField } from '@/components/TextField'
import { spacing } from '@/theme/tokens'
import type { LineDraft } from './activity'
import type { EditorController } from './editorController'

interface LineTextDialogProps {
  draft: LineDraft
  editor: EditorController
}

const SECTION_NAMES = [
  'intro',
  'verse',
  'chorus',
  'bridge',
  'solo',
  'outro',
] as const

/** Only Cancel discards what was typed: the back button and a tap outside keep it. */
export function LineTextDialog({
  draft: { lineId, newLine, text },
  editor,
}: LineTextDialogProps): ReactElement {
  const { t } = useTranslation(['editing', 'common'])
  const { kind } = newLine
  const setText = (nextText: string): void =>
    editor.updateDraft({ text: nextText })
  const saveText = (): void => editor.startActivity(null)
  return (
    <Dialog
      title={t(`line.${lineId ? 'editTitle' : 'newTitle'}.${kind}`)}
      onClose={saveText}
      actions={[
        {
          label: t('common:cancel'),
          variant: 'secondary',
          onPress: () => editor.endActivity(),
        },
        {
          label: lineId ? t('common:save') : t('line.add'),
          onPress: saveText,
        },
      ]}
    >
      <TextField
        label={t(`line.field.${kind}`)}
        value={text}
        autoFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={saveText}
      />
      {kind === 'section' && (
        <View style={styles.chips}>
          {SECTION_NAMES.map((name) => t(`sections.${name}`)).map((label) => (
            <Chip
              key={label}
              label={label}
              isSelected={label === text}
              onPress={() => setText(label)}
            />
          ))}
        </View>
      )}
    </Dialog>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
})
