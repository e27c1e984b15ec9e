/** Fragments of every syntax that the importer reads, to be combined at random. */
export const SYNTAX_SAMPLES = [
  ...[
    ' ',
    '   ',
    '\t',
    '\n',
    '\n\n',
    '\r\n',
    '\u00a0',
    '\u0301',
    '\ud83c',
    '🎸',
    '小',
    '\\',
    '\\u005b',
  ],
  ...'[ ] { } ( ) | : - / . * # < > = , " 0 x x2 A a Am H7 Do Sol7 C(b5) N.C. word Word by'.split(
    ' ',
  ),
  ...'[G] [*note] [ch] [/ch] [tab] {soc} {eoc} {sot} {sog} {chorus} {ns} {c:x} {title: {key: {capo:'.split(
    ' ',
  ),
  ...'Verse Intro: Key: Capo Tempo: e|--0- 320003 {x_earsheet:\u00201} https://a/s#'.split(
    ' ',
  ),
  ...'<pre> </pre> <div> </div> <br> <tr> <td> </tr> <h1> <ruby> <rt> <style> &amp; <!--'.split(
    ' ',
  ),
  ...[
    '<span class="chord">',
    '<span class="lyric">',
    '</span>',
    '<p data-chord="G">',
    '<p data-x=\'{"a":"[ch]"}\'>',
  ],
]
