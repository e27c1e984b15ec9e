import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'

const MAX_LISTED_NAMES = 5

/** The songs and folders whose changes the server did not take. */
export function RejectedList({
  names,
}: {
  names: string[]
}): ReactElement | null {
  const { t } = useTranslation('sync')
  if (names.length === 0) return null
  const unlistedCount = names.length - MAX_LISTED_NAMES
  return (
    <Section title={t('notSynced')}>
      <Card>
        {names.slice(0, MAX_LISTED_NAMES).map((name, index) => (
          <ListRow key={index} title={name} />
        ))}
        {unlistedCount > 0 && (
          <ListRow title={t('moreNames', { count: unlistedCount })} />
        )}
      </Card>
    </Section>
  )
}
