import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Chip } from '@/components/Chip'
import { Dialog } from '@/components/Dialog'
import { TextField } from '@/components/TextField'
import type { NewLine } from '@/domain/editing/lines'
import { spacing } from '@/theme/tokens'

interface LineTextDialogProps {
  title: string
  kind: NewLine['kind']
  initialText: string
  onSave: (text: string) => void
  onCancel: () => void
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
  title,
  kind,
  initialText,
  onSave,
  onCancel,
}: LineTextDialogProps): ReactElement {
  const { t } = useTranslation(['editing', 'common'])
  const [text, setText] = useState(initialText)
  const saveText = (): void => onSave(text)
  return (
    <Dialog
      title={title}
      onClose={saveText}
      actions={[
        { label: t('common:cancel'), variant: 'secondary', onPress: onCancel },
        {
          label: initialText ? t('common:save') : t('line.add'),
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
