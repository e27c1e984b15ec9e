import type { CircleSector } from '@/domain/transcription/circleOfFifths'

/** The circle is drawn around the origin, with a margin for the live sector to grow into. */
export const VIEW_BOX = '-165 -165 330 330'

const MAJOR_RING = { innerRadius: 114, outerRadius: 160 }
const MINOR_RING = { innerRadius: 72, outerRadius: 114 }

/** `position` counts twelfths of a turn, clockwise from the top. */
function getPoint(position: number, radius: number): { x: number; y: number } {
  const angle = (position * Math.PI) / 6
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) }
}

function formatPoint(position: number, radius: number): string {
  const { x, y } = getPoint(position, radius)
  return `${x.toFixed(2)} ${y.toFixed(2)}`
}

export function getSectorCenter({ position, isMinor }: CircleSector): {
  x: number
  y: number
} {
  const { innerRadius, outerRadius } = isMinor ? MINOR_RING : MAJOR_RING
  return getPoint(position, (innerRadius + outerRadius) / 2)
}

export function getSectorPath({ position, isMinor }: CircleSector): string {
  const { innerRadius, outerRadius } = isMinor ? MINOR_RING : MAJOR_RING
  return [
    `M ${formatPoint(position - 0.5, outerRadius)}`,
    `A ${outerRadius} ${outerRadius} 0 0 1 ${formatPoint(position + 0.5, outerRadius)}`,
    `L ${formatPoint(position + 0.5, innerRadius)}`,
    `A ${innerRadius} ${innerRadius} 0 0 0 ${formatPoint(position - 0.5, innerRadius)} Z`,
  ].join(' ')
}
