import type { Scene } from '../scene'

export const scenes: Scene[] = [
  {
    name: 'broken-database',
    setup: { switches: { database: 'broken' } },
    run: (_page, capture) => capture('app-database-failure'),
  },
]
