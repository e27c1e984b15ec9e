import Check from 'lucide-react-native/icons/check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { Touchable } from '@/components/Touchable'
import { hasChords } from '@/domain/import/buildSheet'
import { toTypographicSymbol } from '@/domain/music/pitch'
import { layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import type { Candidate, Failure } from './importSession'
import { getInputName } from './readInput'
import { shortenName } from './shortenName'
import { useFailureText } from './useFailureText'

interface CandidateRowProps {
  candidate: Candidate
  isDisabled: boolean
  onToggle: () => void
  onOpen: () => void
}

function getWarning({
  draft,
  identicalSongId,
  isRepeated,
}: Candidate): 'duplicate' | 'repeated' | 'noChords' | null {
  if (identicalSongId) return 'duplicate'
  if (isRepeated) return 'repeated'
  return hasChords(draft) ? null : 'noChords'
}

export function CandidateRow({
  candidate,
  isDisabled,
  onToggle,
  onOpen,
}: CandidateRowProps): ReactElement {
  const { t } = useTranslation(['import', 'common'])
  const styles = useStyles()
  const { draft, isSelected } = candidate
  const title = draft.title || t('common:untitled')
  const warning = getWarning(candidate)
  const details = [
    draft.artist,
    draft.key && t('batch.key', { key: toTypographicSymbol(draft.key) }),
  ]
    .filter(Boolean)
    .join(' · ')
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={onToggle}
        style={styles.leading}
      >
        <View style={[styles.checkbox, isSelected && styles.checkedCheckbox]}>
          {isSelected && <Icon icon={Check} color="onAccent" size={16} />}
        </View>
      </Touchable>
      <Touchable disabled={isDisabled} onPress={onOpen} style={styles.body}>
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText
            variant="caption"
            color={warning ? 'warning' : 'textMuted'}
            numberOfLines={2}
          >
            {warning ? t(`batch.warnings.${warning}`) : details}
          </AppText>
        </View>
        <Icon icon={ChevronRight} color="textMuted" />
      </Touchable>
    </View>
  )
}

export function FailureRow({ failure }: { failure: Failure }): ReactElement {
  const { t } = useTranslation('import')
  const styles = useStyles()
  const { title, message } = useFailureText(failure)
  const { page } = failure
  const name = shortenName(getInputName(failure.item)) || t('batch.unnamed')
  return (
    <View style={styles.row}>
      <View style={styles.leading}>
        <Icon icon={CircleAlert} color="danger" size={24} />
      </View>
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {page
              ? t('batch.page', {
                  name,
                  pageNumber: page.pageIndex + 1,
                  pageCount: page.pageCount,
                })
              : name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {`${title}. ${message}`}
          </AppText>
        </View>
      </View>
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  row: { flexDirection: 'row' },
  leading: { width: layout.minTouchTarget, justifyContent: 'center' },
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textMuted,
    borderRadius: radii.pill,
  },
  checkedCheckbox: {
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  text: { flex: 1, gap: 2 },
}))
