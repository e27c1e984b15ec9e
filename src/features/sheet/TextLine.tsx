import type { ReactElement } from 'react'
import { ScrollView, Text, View } from 'react-native'
import type { Line } from '@/domain/sheet/model'
import type { LineStyles } from './lineStyles'

interface TextLineProps {
  line: Line
  styles: LineStyles
}

/** A line that holds no chords: a section label, a comment, tablature or a gap. */
export function TextLine({ line, styles }: TextLineProps): ReactElement {
  switch (line.kind) {
    case 'section':
      return (
        <Text role="heading" style={styles.section}>
          {line.text}
        </Text>
      )
    case 'comment':
      return <Text style={styles.comment}>{line.text}</Text>
    case 'tablature':
      return (
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          style={styles.tablatureCard}
        >
          <Text style={styles.tablature}>{line.text}</Text>
        </ScrollView>
      )
    default:
      return <View style={styles.blank} />
  }
}
