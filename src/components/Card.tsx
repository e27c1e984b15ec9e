import { Children, Fragment, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'

/** A surface that holds rows, with a divider between each two. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  divider: { height: 1, backgroundColor: colors.border },
}))
