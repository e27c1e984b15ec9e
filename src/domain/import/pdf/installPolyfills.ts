import structuredClone from '@ungap/structured-clone'
import { ReadableStream } from 'web-streams-polyfill'
import { installTextDecoder } from '../text/decodeText'

type Predicate = (value: unknown) => boolean

const ITERATOR_HELPERS = {
  filter(this: Iterable<unknown>, predicate: Predicate) {
    return Array.from(this).filter(predicate).values()
  },
  find(this: Iterable<unknown>, predicate: Predicate) {
    return Array.from(this).find(predicate)
  },
  some(this: Iterable<unknown>, predicate: Predicate) {
    return Array.from(this).some(predicate)
  },
}

function transferToFixedLength(
  this: ArrayBuffer,
  byteLength: number,
): ArrayBuffer {
  return this.slice(0, byteLength)
}

function defineMissing(target: object, members: Record<string, unknown>): void {
  for (const [name, value] of Object.entries(members)) {
    if (name in target) continue
    Object.defineProperty(target, name, {
      value,
      writable: true,
      configurable: true,
    })
  }
}

/** Adds what pdf.js needs and Hermes lacks. Must run before pdf.js loads. */
export function installPolyfills(): void {
  installTextDecoder()
  const iteratorPrototype = Object.getPrototypeOf(
    Object.getPrototypeOf([].values()),
  ) as object
  defineMissing(iteratorPrototype, ITERATOR_HELPERS)
  defineMissing(ArrayBuffer.prototype, { transferToFixedLength })
  defineMissing(globalThis, {
    Iterator: { prototype: iteratorPrototype },
    ReadableStream,
    // pdf.js passes null as the options, which the polyfill does not accept.
    structuredClone: (value: unknown) => structuredClone(value),
  })
}
