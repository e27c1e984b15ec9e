import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { spacing } from '@/theme/tokens'

export function Hint({
  icon,
  text,
}: {
  icon: LucideIcon
  text: string
}): ReactElement {
  return (
    <View style={styles.hint}>
      <Icon icon={icon} color="textMuted" size={18} />
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
})
