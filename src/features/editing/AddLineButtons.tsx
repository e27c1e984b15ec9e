import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import type { NewLine } from '@/domain/editing/lines'
import { createLineInsertion } from './activity'
import type { EditorController } from './editorController'

/** Appends to the end of the sheet. */
export function AddLineButtons({
  editor,
}: {
  editor: EditorController
}): ReactElement {
  const { t } = useTranslation('editing')
  const renderButton = (kind: NewLine['kind'], label: string): ReactElement => (
    <Button
      variant="secondary"
      isCompact
      icon={Plus}
      label={label}
      onPress={() =>
        editor.startActivity(createLineInsertion({ kind, nextLineId: null }))
      }
    />
  )
  return (
    <ButtonRow>
      {renderButton('lyric', t('line.addLyric'))}
      {renderButton('section', t('line.addSection'))}
    </ButtonRow>
  )
}
