import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScrollContent } from '@/components/ScrollContent'
import { TextField } from '@/components/TextField'
import { showError, showToast } from '@/components/toast'
import {
  useImportSession,
  useImportState,
  useOpenItems,
} from '@/features/import/useImportSession'
import type { ScreenProps } from '@/navigation/routes'
import { useServices } from '@/runtime/hooks'
import { layout, spacing } from '@/theme/tokens'

/** A longer text would make the field sluggish, so it goes straight to review. */
const MAX_EDITABLE_LENGTH = 50_000
const FIELD_HEIGHT_FRACTION = 0.58

export function ImportPasteScreen({
  navigation,
}: ScreenProps<'ImportPaste'>): ReactElement {
  const { t } = useTranslation('import')
  const { clipboard } = useServices()
  const { store } = useImportSession()
  const text = useImportState((state) => state.pastedText)
  const openItems = useOpenItems()
  const fieldHeight = useWindowDimensions().height * FIELD_HEIGHT_FRACTION
  const isEmpty = text.trim() === ''
  const setText = (pastedText: string): void => store.setState({ pastedText })

  function previewText(sheetText: string): void {
    Keyboard.dismiss()
    openItems([{ kind: 'text', text: sheetText }])
  }

  async function pasteClipboard(): Promise<void> {
    const clipboardText = await clipboard.getText()
    if (clipboardText.trim() === '') showToast(t('paste.emptyClipboard'))
    else if (clipboardText.length > MAX_EDITABLE_LENGTH)
      previewText(clipboardText)
    else setText(clipboardText)
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('paste.heading')}
        onBack={() => navigation.goBack()}
      />
      <ScrollContent>
        <View style={styles.field}>
          <TextField
            multiline
            label={t('paste.label')}
            placeholder={t('paste.placeholder')}
            value={text}
            autoCorrect={false}
            autoCapitalize="none"
            spellCheck={false}
            onChangeText={setText}
            style={[styles.input, { height: fieldHeight }]}
          />
          <AppText variant="caption" color="textMuted">
            {t('paste.hint')}
          </AppText>
        </View>
      </ScrollContent>
      {/* Not a BottomBar, so that the buttons rise above the keyboard. */}
      <View style={styles.buttons}>
        {isEmpty ? (
          <Button
            icon={ClipboardPaste}
            label={t('paste.fromClipboard')}
            onPress={() =>
              void pasteClipboard().catch((error) =>
                showError(error, t('paste.clipboardFailed')),
              )
            }
          />
        ) : (
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('paste.clear')}
              onPress={() => setText('')}
            />
            <Button
              label={t('paste.preview')}
              onPress={() => previewText(text)}
            />
          </ButtonRow>
        )}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  // Chords stand above the right words only in a font of equal widths.
  input: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 14,
    lineHeight: 20,
    textAlignVertical: 'top',
  },
  buttons: { paddingHorizontal: layout.gutter, paddingVertical: spacing.sm },
})
